import { buildServer } from "@/dev/backend/serverProcess";

import { buildDashboard } from "./dashboardBuild";

export default async function buildArtifacts() {
  buildDashboard();
  // A first Go build can outlast the timeout of the fixture that starts the server.
  await buildServer();
}
