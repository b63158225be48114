import { execFileSync } from "node:child_process";
import path from "node:path";

import { REPOSITORY_DIRECTORY } from "@/dev/backend/serverProcess";
import { startBackend, type Backend } from "@/dev/backend/startBackend";
import type { ServiceOptions } from "@/dev/backend/startServices";

export function buildDashboard() {
  execFileSync("npm", ["run", "build", "--workspace", "dashboard"], { cwd: REPOSITORY_DIRECTORY });
}

/** Starts a server that serves the output of `buildDashboard` at `${apiUrl}/dashboard/`. */
export function startDashboardBackend(seed: ServiceOptions["seed"]): Promise<Backend> {
  const DASHBOARD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dashboard/dist");
  return startBackend({ seed, environment: { DASHBOARD_DIRECTORY, LOG_LEVEL: "error" } });
}
