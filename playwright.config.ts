import { defineConfig } from "@playwright/test";

import { CHROMIUM_LAUNCH_OPTIONS } from "./dev/backend/chromium";

export default defineConfig({
  testDir: "tests/browser",
  tsconfig: "tests/browser/tsconfig.json",
  globalSetup: "./tests/browser/globalSetup.ts",
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 1280, height: 800 },
    timezoneId: "Asia/Kolkata",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
