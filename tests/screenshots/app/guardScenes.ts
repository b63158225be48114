import { DEV_ACCOUNTS } from "../../../dev/accounts";
import { createFailure, fillFireForm, LONG_TEXT, type Scene, takePhotos } from "./scene";

async function captureFireReport(scene: Scene) {
  const { t, tapControls, fillField, captureScreen, scrollToEnd, setPhoneControl } = scene;
  await tapControls(t("reportType.fire"));
  await captureScreen("location");
  await tapControls(t("location.useFix"), t("compose.steps.review"));
  await fillField(t("fields.areaHa"), "2,5");
  await captureScreen("fire-form-errors");
  await fillFireForm(scene);
  await fillField(t("fields.resources"), "6 people, 2 leaf blowers");
  await captureScreen("fire-form");
  await takePhotos(scene, 2, 5);
  await captureScreen("camera");
  await tapControls(t("common.done"));
  await fillField(t("fields.notes"), LONG_TEXT);
  await scrollToEnd();
  await captureScreen("fire-form-photos");
  await setPhoneControl("connectionType", "Offline");
  await tapControls(t("compose.steps.review"));
  await captureScreen("fire-review");
  await tapControls(t("compose.submit"));
  await captureScreen("home-offline-unsent-fire");
}

async function captureOtherReports(scene: Scene) {
  const { t, page, tapControls, fillField, captureScreen, scrollToEnd } = scene;
  await tapControls(t("tabs.newReport"));
  await captureScreen("new-report-sheet");
  await tapControls(t("reportType.wildlife"), t("location.useFix"), t("speciesPicker.choose"));
  await captureScreen("species-picker");
  await tapControls(
    t("species.asian_elephant"),
    t("wildlifeSign.direct_sighting"),
    t("wildlifeSign.tracks"),
    t("conflictKind.crop_damage"),
  );
  await fillField(t("fields.count"), "7");
  await captureScreen("wildlife-form");
  await tapControls(t("compose.steps.review"), t("compose.submit"));

  await tapControls(t("reportType.seizure"), t("location.useFix"), t("quantityUnit.cubic_metres"));
  await fillField(t("fields.valueInr"), "1,85,000");
  await fillField(t("fields.vehicleNo"), "OD 15 K 4821");
  await fillField(t("fields.quantity"), "3.4");
  await tapControls(t("produceType.timber"));
  await captureScreen("seizure-form");
  const pdf = {
    name: "Seizure memo.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.4"),
  };
  page.once("filechooser", (chooser) => chooser.setFiles(pdf));
  await tapControls(t("attachments.choosePdf"));
  await scene.waitForText(pdf.name);
  await scrollToEnd();
  await captureScreen("seizure-form-documents");
  page.once("filechooser", (chooser) => chooser.setFiles("assets/brand/icon.png"));
  await tapControls(t("attachments.gallery"));
  await scene.findControl(t("attachments.noLocationConfirm")).scrollIntoViewIfNeeded();
  await captureScreen("gallery-without-location");
  await tapControls(t("compose.steps.review"));
  await captureScreen("seizure-review-no-photo");
  await tapControls(t("compose.saveDraft"));
  await scene.waitForText(t("compose.draftSaved"));
}

/** A guard files three reports offline, restarts the app and gets them through. */
export async function captureGuardScenes(scene: Scene) {
  const { t, page, tapControls, captureScreen, setPhoneControl, interceptApi } = scene;
  await scene.signIn(DEV_ACCOUNTS.field.email);
  await captureScreen("home");
  await captureFireReport(scene);
  await captureOtherReports(scene);

  await page.reload();
  await tapControls(t("tabs.map"));
  await captureScreen("map-offline");
  await tapControls(t("tabs.settings"));
  await captureScreen("settings");
  await tapControls(t("signOut.action"));
  await captureScreen("sign-out-blocked");
  await tapControls(t("signOut.viewReports"));
  await captureScreen("my-reports-pending");
  await page
    .getByRole("button")
    .filter({ hasText: t("fireTitle.surface") })
    .first()
    .click();
  await captureScreen("detail-pending");
  await tapControls(t("common.back"));

  await interceptApi(/attachments/, createFailure(400, "checksum_mismatch"));
  await interceptApi(/^\/reports\/[^/]+$/, (route) =>
    route.request().postDataJSON()?.type === "wildlife"
      ? createFailure(400, "validation_failed")(route)
      : route.fallback(),
  );
  await setPhoneControl("connectionType", "Mobile data");
  await captureScreen("my-reports-failed");
  await tapControls(t("myReports.delete.report.action"));
  await captureScreen("delete-dialog");
  await page.unrouteAll();
  let uploadCount = 0;
  await interceptApi(/attachments/, (route) => uploadCount++ === 0 && route.fallback());
  await tapControls(t("common.cancel"), t("common.retry"), t("common.retry"));
  await captureScreen("my-reports-uploading");
  await tapControls(t("reportType.fire"), t("status.draft"));
  await captureScreen("my-reports-no-match");
}
