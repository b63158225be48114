import path from "node:path";

import { type Browser, type BrowserContextOptions, chromium } from "@playwright/test";

import { DEV_ACCOUNTS } from "../../../dev/accounts";
import { openPreview } from "../../../dev/automation/previewDriver";
import { signIn } from "../../../dev/backend/apiClient";
import { CHROMIUM_LAUNCH_OPTIONS } from "../../../dev/backend/chromium";
import { auditScreen } from "./auditScreen";
import { captureGuardScenes } from "./guardScenes";
import { captureNewAccountScenes } from "./newAccountScenes";
import { captureSupervisorScenes } from "./supervisorScenes";

// Long enough for requests, images and map tiles on loopback.
const SETTLE_DELAY_MS = 1200;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

export const VARIANTS: Record<string, BrowserContextOptions> = Object.fromEntries(
  ["en", "or"].flatMap((locale) =>
    (["light", "dark"] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => [
        `${locale}-${colorScheme}-${viewport.width}`,
        { locale, colorScheme, viewport, deviceScaleFactor: 2 },
      ]),
    ),
  ),
);

interface Target {
  appUrl: string;
  apiUrl: string;
  outputDirectory: string;
}

async function captureVariant(browser: Browser, target: Target, variantName: string) {
  const admin = await signIn(target.apiUrl, DEV_ACCOUNTS.admin.email);
  let screenCount = 0;
  for (const captureScenes of [
    captureGuardScenes,
    captureSupervisorScenes,
    captureNewAccountScenes,
  ]) {
    const driver = await openPreview(browser, target.appUrl, VARIANTS[variantName]!);
    const { page } = driver;

    async function captureScreen(name: string): Promise<void> {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const fileName = `${String(++screenCount).padStart(2, "0")}-${name}.png`;
      await page.screenshot({ path: path.join(target.outputDirectory, variantName, fileName) });
      for (const finding of await auditScreen(page))
        console.log(`${variantName}/${fileName}: ${finding}`);
    }

    async function scrollToEnd(): Promise<void> {
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, 10_000);
    }

    page.on("pageerror", (error) => console.log(`${variantName}: ${error.message}`));
    await captureScenes({ ...driver, admin, captureScreen, scrollToEnd }).catch(async (error) => {
      await captureScreen("script-failure");
      console.error(error);
      process.exitCode = 1;
    });
    await page.context().close();
  }
}

export async function captureAppScreenshots(target: Target, variantNames: string[]) {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const variantName of variantNames) await captureVariant(browser, target, variantName);
  await browser.close();
}
