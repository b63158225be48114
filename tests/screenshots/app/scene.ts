import type { Route } from "@playwright/test";

import type { PreviewDriver } from "../../../dev/automation/previewDriver";
import type { SignedInClient } from "../../../dev/backend/apiClient";

export interface Scene extends PreviewDriver {
  admin: SignedInClient;
  captureScreen(name: string): Promise<void>;
  scrollToEnd(): Promise<void>;
}

export const LONG_TEXT =
  "Smoke on the ridge north of the beat office, spreading east with the wind towards the sal plantation and the school road. Two villagers are helping.";

export function createFailure(status: number, code: string) {
  return (route: Route) => route.fulfill({ status, json: { code, message: code } });
}

export async function fillFireForm({ t, tapControls, fillField }: Scene): Promise<void> {
  await fillField(t("fields.areaHa"), "2.5");
  await tapControls(t("fireType.surface"), t("fields.threatToSettlement"));
}

export async function takePhotos(
  { t, tapControls, waitForText }: Scene,
  count: number,
  total: number,
) {
  await tapControls(t("attachments.takePhoto"));
  for (let value = 1; value <= count; value++) {
    await tapControls(t("camera.shutter"));
    await waitForText(t("camera.count.photo", { value, total }));
  }
}
