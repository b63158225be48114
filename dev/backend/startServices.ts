import { mkdirSync } from "node:fs";
import path from "node:path";

import { finishAccountSeed, seedAccounts } from "./seed/accounts";
import { seedActivity } from "./seed/activity";
import { buildServer, createCliRunner, startServer, type ServerEnvironment } from "./serverProcess";
import { createStubEnvironment, startStubServer } from "./stubServer";

const DEFAULT_HOTSPOT_COUNT = 320;

export interface ServiceOptions {
  /** "accounts": boundary, divisions, test logins and hotspots. "full" adds staff and reports. */
  seed: "none" | "accounts" | "full";
  /** Forest detections in the stub's fire week, approximately. */
  hotspotCount?: number;
  /** Further server settings, such as ALLOWED_ORIGINS or DASHBOARD_DIRECTORY. */
  environment?: ServerEnvironment;
}

interface ServiceLocation {
  databaseUrl: string;
  dataDirectory: string;
  host: string;
  apiPort: number;
  stubPort: number;
}

/** Builds the server, migrates and seeds the database, and starts the API and the stub server. */
export async function startServices(location: ServiceLocation, options: ServiceOptions) {
  const { databaseUrl, dataDirectory, host, apiPort, stubPort } = location;
  const { seed, hotspotCount = DEFAULT_HOTSPOT_COUNT } = options;
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const stubUrl = `http://127.0.0.1:${stubPort}`;
  const mediaDirectory = path.join(dataDirectory, "media");
  mkdirSync(mediaDirectory, { recursive: true });
  const environment = {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    LISTEN_ADDRESS: `${host}:${apiPort}`,
    DEPARTMENT_NAME: "Odisha Forest Department",
    LOG_LEVEL: "warn",
    ...createStubEnvironment(stubUrl, dataDirectory),
    ...options.environment,
  };
  const runCli = createCliRunner(environment);

  await buildServer();
  await runCli(["migrate"]);
  if (seed !== "none") await seedAccounts(runCli);

  const stubServer = await startStubServer({ host, port: stubPort, hotspotCount });
  let server: Awaited<ReturnType<typeof startServer>> | undefined;

  async function stop() {
    await server?.stop();
    await stubServer.stop();
  }

  try {
    server = await startServer(environment, apiUrl);
    if (seed !== "none") await finishAccountSeed(apiUrl);
    if (seed === "full") await seedActivity(apiUrl, runCli);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, stubUrl, databaseUrl, serverProcessId: server.processId, runCli, stop };
}
