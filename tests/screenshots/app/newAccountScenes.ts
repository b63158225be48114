import { randomUUID } from "node:crypto";

import { DEV_ACCOUNTS, DEV_PASSWORD } from "../../../dev/accounts";
import { createFailure, fillFireForm, type Scene } from "./scene";

async function captureFirstSignIn(scene: Scene) {
  const { t, admin, tapControls, fillField, captureScreen, signIn } = scene;
  await captureScreen("sign-in");
  await tapControls(t("settings.language"));
  await captureScreen("language-sheet");
  await tapControls(t("common.close"));
  await signIn(DEV_ACCOUNTS.deactivated.email);
  await captureScreen("sign-in-deactivated");

  const divisions = (await admin.GET("/boundaries")).data!.divisions;
  const email = `lakshminarayan.mahapatra.${randomUUID().slice(0, 4)}@forest.example`;
  const body = {
    name: "Lakshminarayan Bhanjadeo Mahapatra",
    email,
    role: "supervisor",
    divisionId: divisions.find(({ name }) => name.startsWith("Jagat"))!.id,
  } as const;
  const { user, temporaryPassword } = (await admin.POST("/users", { body })).data!;
  await signIn(email, temporaryPassword);
  await fillField(t("password.temporary"), temporaryPassword);
  await fillField(t("password.new"), DEV_PASSWORD);
  await tapControls(t("password.save"));
  await captureScreen("password-required");
  await fillField(t("password.repeat"), DEV_PASSWORD);
  await tapControls(t("password.save"));
  return user;
}

async function captureLocationProblems(scene: Scene) {
  const { t, tapControls, captureScreen, setPhoneControl } = scene;
  await tapControls(t("reportType.fire"));
  await captureScreen("location-denied");
  await setPhoneControl("accuracyM", 2000);
  await setPhoneControl("locationPermission", "Approximate");
  await scene.waitForText(t("location.weakFix"));
  await captureScreen("location-approximate");
  await setPhoneControl("locationPermission", "Granted");
  await setPhoneControl("isLocationEnabled", "Off");
  await scene.waitForText(t("location.offTitle"));
  await captureScreen("location-off");
  await setPhoneControl("accuracyM", 12);
  await setPhoneControl("isLocationEnabled", "On");
  await tapControls(t("location.useFix"));
  await fillFireForm(scene);
  await scene.scrollToEnd();
  await captureScreen("camera-denied-storage-low");
  await setPhoneControl("freeBytes", "Full");
  await tapControls(t("fireType.crown"), t("compose.steps.review"), t("compose.submit"));
  await captureScreen("save-failed");
  await setPhoneControl("freeBytes", "8 GB");
  await tapControls(t("compose.submit"));
}

/** A new account on a phone with every problem: the empty, denied and failed states. */
export async function captureNewAccountScenes(scene: Scene) {
  const { t, page, admin, tapControls, captureScreen, setPhoneControl, interceptApi } = scene;
  for (const name of ["locationPermission", "cameraPermission", "notificationPermission"]) {
    await setPhoneControl(name, "Denied");
  }
  await setPhoneControl("freeBytes", "150 MB");
  await interceptApi(/^\/hotspots/, createFailure(500, "internal_error"));
  const user = await captureFirstSignIn(scene);
  await captureScreen("home-warnings");
  await page.getByRole("button", { name: t("alerts.title") }).click();
  await captureScreen("alerts-empty");
  await tapControls(t("common.back"), t("tabs.reports"));
  await captureScreen("my-reports-empty");
  await tapControls(t("tabs.map"));
  await captureScreen("map-never-loaded");
  await interceptApi(/^\/hotspots/, async (route) => {
    const json = await (await route.fetch()).json();
    json.sensorStatuses[0].state = "stale";
    await route.fulfill({ json: { ...json, items: [] } });
  });
  await page.reload();
  await captureScreen("map-stale-source");

  await tapControls(t("tabs.settings"), t("settings.wifiOnly"));
  await captureScreen("settings-long-name");
  await tapControls(t("tabs.index"));
  await captureLocationProblems(scene);
  await captureScreen("home-waiting-for-wifi");

  await admin.PATCH("/users/{id}", { params: { path: { id: user.id } }, body: { active: false } });
  await page.reload();
  await captureScreen("home-deactivated");
  await interceptApi(/^\/reports$/, (route) => route.fulfill({ json: { items: [null] } }));
  await tapControls(t("tabs.reports"));
  await scene.waitForText(t("crash.title"));
  await captureScreen("crash");
}
