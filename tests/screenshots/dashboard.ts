import path from "node:path";

import { chromium, expect, type Browser } from "@playwright/test";

import { DEV_ACCOUNTS } from "@/dev/accounts";
import { CHROMIUM_LAUNCH_OPTIONS } from "@/dev/backend/chromium";
import { createAccount } from "@/dev/backend/seed/accounts";

import { submitSignIn } from "../browser/dashboardActions";
import { buildDashboard, startDashboardBackend } from "../browser/dashboardBuild";
import {
  PAGE_SCENES,
  REPORT_SCENES,
  SIGN_IN_SCENES,
  STATE_SCENES,
  type DashboardScene,
} from "./dashboardScenes";

const VIEWPORTS = { laptop: { width: 1440, height: 900 }, tablet: { width: 820, height: 1180 } };
const TRANSITION_MS = 400;
const LOADING_SELECTOR =
  "[role=progressbar]:not([aria-valuenow]), .leaflet-tile:not(.leaflet-tile-loaded)";

interface Visit {
  label: string;
  device: keyof typeof VIEWPORTS;
  colorScheme: "light" | "dark";
  /** Absent for a visitor who has not signed in. */
  email?: string;
  scenes: DashboardScene[];
}

const { admin, supervisor, field } = DEV_ACCOUNTS;
const LIGHT_LAPTOP = { device: "laptop", colorScheme: "light" } as const;
const MAIN_SCENES = [...PAGE_SCENES, ...REPORT_SCENES];

const VISITS_BY_SEED: Record<"full" | "none", Visit[]> = {
  full: [
    ...(["light", "dark"] as const).flatMap((colorScheme): Visit[] => [
      { label: "visitor", device: "laptop", colorScheme, scenes: SIGN_IN_SCENES },
      {
        label: "admin",
        device: "laptop",
        colorScheme,
        email: admin.email,
        scenes: [...MAIN_SCENES, ...STATE_SCENES],
      },
      { label: "admin", device: "tablet", colorScheme, email: admin.email, scenes: MAIN_SCENES },
    ]),
    {
      label: "supervisor",
      ...LIGHT_LAPTOP,
      email: supervisor.email,
      scenes: PAGE_SCENES.slice(0, 5),
    },
    { label: "field", ...LIGHT_LAPTOP, email: field.email, scenes: PAGE_SCENES.slice(0, 1) },
  ],
  none: [{ label: "empty", ...LIGHT_LAPTOP, email: admin.email, scenes: PAGE_SCENES }],
};

async function captureVisit(
  browser: Browser,
  apiUrl: string,
  visit: Visit,
  outputDirectory: string,
) {
  const { label, device, colorScheme, email, scenes } = visit;
  const page = await browser.newPage({
    baseURL: `${apiUrl}/dashboard/`,
    viewport: VIEWPORTS[device],
    colorScheme,
    timezoneId: "Asia/Kolkata",
  });
  page.on("pageerror", console.error);
  if (email) {
    await page.goto("");
    await submitSignIn(page, email);
    await page.getByLabel("Email").waitFor({ state: "detached" });
  }
  for (const scene of scenes) {
    await page.goto(scene.path);
    await scene.prepare?.(page);
    await page.getByRole("heading").first().waitFor();
    if (!scene.isLoading)
      await expect(page.locator(LOADING_SELECTOR)).toHaveCount(0, { timeout: 30_000 });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      path: path.join(
        outputDirectory,
        `dashboard-${scene.name}-${label}-${device}-${colorScheme}.png`,
      ),
      fullPage: (await page.getByRole("dialog").count()) === 0,
    });
    await page.unrouteAll({ behavior: "ignoreErrors" });
  }
  await page.close();
}

/** Captures each dashboard page and state, against a seeded server and an empty one. */
export async function captureDashboardScreenshots(outputDirectory: string) {
  buildDashboard();
  for (const seed of ["full", "none"] as const) {
    const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
    const backend = await startDashboardBackend(seed);
    try {
      if (seed === "none") await createAccount(backend.runCli, admin);
      for (const visit of VISITS_BY_SEED[seed])
        await captureVisit(browser, backend.apiUrl, visit, outputDirectory);
    } finally {
      await browser.close();
      await backend.stop();
    }
  }
}
