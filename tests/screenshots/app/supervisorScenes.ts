import { randomUUID } from "node:crypto";

import { DEV_ACCOUNTS } from "../../../dev/accounts";
import { createFailure, LONG_TEXT, type Scene } from "./scene";

async function captureReviewScreens(scene: Scene) {
  const { t, page, tapControls, captureScreen, interceptApi } = scene;
  await tapControls(t("review.title"));
  await captureScreen("review");
  await page
    .getByRole("button")
    .filter({ has: page.locator("img") })
    .first()
    .click();
  await captureScreen("detail");
  await tapControls(t("attachments.photo", { number: 1 }));
  await captureScreen("photo-viewer");
  await tapControls(t("common.close"), t("detail.openMap"));
  await captureScreen("detail-map");
  await tapControls(t("common.close"), t("statusAction.rejected"));
  await scene.scrollToEnd();
  await captureScreen("detail-reject-blocked");
  await tapControls(t("common.back"), t("review.filter"));
  await captureScreen("review-filter");
  await tapControls(t("common.done"));

  await interceptApi(/^\/reports$/, () => {});
  await tapControls(t("myReports.anyStatus"));
  await captureScreen("review-loading");
  await interceptApi(/^\/reports$/, createFailure(500, "internal_error"));
  await page.getByRole("radio", { name: t("status.closed") }).click();
  await scene.waitForText(t("loadFailure.title"));
  await captureScreen("review-error");
  await page.unrouteAll({ behavior: "ignoreErrors" });
}

async function captureMapScreens({ t, page, tapControls, captureScreen }: Scene) {
  await tapControls(t("tabs.map"), t("hotspotPeriod.48"));
  await captureScreen("map");
  await tapControls(t("hotspotPeriod.168"), t("map.layers"), t("map.toggles.showsHeat.label"));
  await captureScreen("map-layers");
  await tapControls(t("common.close"));
  await captureScreen("map-heat");

  await tapControls(t("tabs.index"));
  await page.getByRole("button", { name: t("alerts.title") }).click();
  await captureScreen("alerts");
  await tapControls(t("alertText.satellite_hotspots"));
  await captureScreen("map-from-alert");
  const map = page.frameLocator("iframe");
  const hotspot = map.getByRole("button", { name: t("map.markerLabels.hotspot"), exact: true });
  while ((await hotspot.count()) === 0) {
    await map
      .getByRole("button", { name: `${t("map.markerLabels.cluster")}:` })
      .first()
      .dispatchEvent("click");
    await page.waitForTimeout(700);
  }
  await hotspot.first().dispatchEvent("click");
  await captureScreen("hotspot-sheet");
  await tapControls(t("hotspot.verify"));
  await captureScreen("ground-check");
  await tapControls(t("common.close"), t("hotspot.reportFire"));
  await captureScreen("fire-form-from-hotspot");
  await tapControls(t("compose.saveDraft"), t("tabs.index"));
}

export async function captureSupervisorScenes(scene: Scene) {
  const { t, admin, tapControls, captureScreen } = scene;
  await scene.signIn(DEV_ACCOUNTS.supervisor.email);
  await captureScreen("home-supervisor");
  await captureReviewScreens(scene);
  await captureMapScreens(scene);

  await admin.PUT("/reports/{id}", {
    params: { path: { id: randomUUID() }, header: { "X-Device-Time": new Date(0).toISOString() } },
    body: {
      type: "fire",
      lat: 21.5,
      lng: 84.01,
      accuracyM: 180,
      lowAccuracy: true,
      locationEdited: true,
      locationMocked: true,
      originalLat: 21.501,
      originalLng: 84.012,
      capturedAt: new Date().toISOString(),
      notes: LONG_TEXT,
      attachmentIds: [randomUUID(), randomUUID()],
      details: {
        stage: "active",
        areaHa: 1250.75,
        fireType: "crown",
        threatToSettlement: true,
        resources: LONG_TEXT,
      },
    },
  });
  await captureScreen("alert-banner");
  await tapControls(t("alertText.reportedBy", { name: DEV_ACCOUNTS.admin.name }));
  await captureScreen("detail-long-text");
  await scene.scrollToEnd();
  await captureScreen("detail-flags");
}
