/** Steps that a dashboard user takes, shared by the tests and the screenshot script. */
import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import { DEV_PASSWORD } from "@/dev/accounts";

export async function clickButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole("button", { name, exact: true }).click();
}

export async function submitSignIn(page: Page, email: string, password = DEV_PASSWORD) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await clickButton(page, "Sign in");
}

export async function submitNewPassword(page: Page, currentPassword: string, newPassword: string) {
  await page.getByLabel(/^(Current|Temporary) password$/).fill(currentPassword);
  await page.getByLabel("New password", { exact: true }).fill(newPassword);
  await page.getByLabel("Repeat new password").fill(newPassword);
  await clickButton(page, "Save password");
}

export async function chooseOption(scope: Locator, label: string, optionName: string | RegExp) {
  await scope.getByRole("combobox", { name: label, exact: true }).click();
  await scope.page().getByRole("option", { name: optionName, exact: true }).click();
}

export async function chooseRowAction(page: Page, rowName: string, actionName: string) {
  await clickButton(page, `Actions for ${rowName}`);
  await page.getByRole("menuitem", { name: actionName }).click();
}

export async function chooseAccountAction(page: Page, actionName: string) {
  await clickButton(page, /^Account:/);
  await page.getByRole("menuitem", { name: actionName }).click();
}

/** Opens an import dialog and picks a file with `content` in it. */
export async function pickImportFile(
  page: Page,
  buttonName: string,
  fileName: string,
  content: string,
) {
  await clickButton(page, buttonName);
  await page
    .getByRole("dialog")
    .locator("input[type=file]")
    .setInputFiles({
      name: fileName,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    });
}

export async function readDownload(trigger: Locator): Promise<Buffer> {
  const [download] = await Promise.all([trigger.page().waitForEvent("download"), trigger.click()]);
  return readFile(await download.path());
}
