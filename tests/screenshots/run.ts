/** `npm run screenshots [-- en-light-390 ...]`: writes every screen and state into screenshots/. */
import { rm } from "node:fs/promises";

import { startPreview } from "../../dev/automation/startPreview";
import { captureAppScreenshots, VARIANTS } from "./app/captureApp";
import { captureDashboardScreenshots } from "./dashboard";

const OUTPUT_DIRECTORY = "screenshots";

async function main(): Promise<void> {
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find((name) => !(name in VARIANTS));
  if (unknownName)
    throw new Error(`variant ${unknownName} is not one of ${Object.keys(VARIANTS).join(", ")}`);
  const capturesAll = requestedNames.length === 0;

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const { appUrl, backend, stopPreview } = await startPreview({ seed: "full" });
  const target = { appUrl, apiUrl: backend.apiUrl, outputDirectory: OUTPUT_DIRECTORY };
  await captureAppScreenshots(target, capturesAll ? Object.keys(VARIANTS) : requestedNames).finally(
    stopPreview,
  );
  if (capturesAll) await captureDashboardScreenshots(`${OUTPUT_DIRECTORY}/dashboard`);
}

void main();
