import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import getPort from "get-port";

import { createDatabase, dropDatabase, getDatabaseUrl } from "./database";
import { startServices, type ServiceOptions } from "./startServices";

export type Backend = Awaited<ReturnType<typeof startServices>>;

/** Starts the real server on a temporary database and free loopback ports. `stop` removes both. */
export async function startBackend(options: ServiceOptions): Promise<Backend> {
  const host = "127.0.0.1";
  const databaseName = `machan_test_${randomBytes(6).toString("hex")}`;
  await createDatabase(databaseName);
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "machan-"));

  async function removeData() {
    await dropDatabase(databaseName);
    rmSync(dataDirectory, { recursive: true, force: true });
  }

  try {
    const databaseUrl = getDatabaseUrl(databaseName);
    const ports = { apiPort: await getPort({ host }), stubPort: await getPort({ host }) };
    const services = await startServices({ databaseUrl, dataDirectory, host, ...ports }, options);
    return { ...services, stop: () => services.stop().finally(removeData) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
