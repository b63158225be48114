import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Launches the system's Chromium, so that Playwright downloads no browser. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM ?? "chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--no-first-run",
  ],
};
