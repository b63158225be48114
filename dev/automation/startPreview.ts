import { spawn } from "node:child_process";

import getPort from "get-port";

import { REPOSITORY_DIRECTORY } from "../backend/serverProcess";
import { startBackend } from "../backend/startBackend";
import type { ServiceOptions } from "../backend/startServices";
import { waitUntil } from "../backend/waitUntil";

/** Starts a temporary backend and a release-mode browser preview of the app, on free loopback ports. */
export async function startPreview(options: ServiceOptions) {
  const port = await getPort();
  const appUrl = `http://localhost:${port}`;
  const backend = await startBackend({ ...options, environment: { ALLOWED_ORIGINS: appUrl } });
  // A release bundle inlines the API's address, so an earlier run's cache must be cleared.
  const args = [
    "start",
    "dev",
    "--localhost",
    "--port",
    String(port),
    "--no-dev",
    "--minify",
    "--clear",
  ];
  const metro = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: backend.apiUrl, BROWSER: "none" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  await waitUntil("Metro listens", () =>
    fetch(appUrl).then(
      ({ ok }) => ok,
      () => false,
    ),
  );

  async function stopPreview(): Promise<void> {
    metro.kill();
    await backend.stop();
  }
  return { appUrl, backend, stopPreview };
}
