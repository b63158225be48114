import { userInfo } from "node:os";

import { Client, escapeIdentifier } from "pg";

const SOCKET_DIRECTORY = process.platform === "darwin" ? "/tmp" : "/var/run/postgresql";
const MAINTENANCE_URL =
  process.env.DATABASE_URL ??
  `postgres:///postgres?host=${SOCKET_DIRECTORY}&user=${userInfo().username}`;

async function runQuery(text: string, values: string[] = []) {
  const client = new Client(MAINTENANCE_URL);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(MAINTENANCE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rowCount } = await runQuery("SELECT FROM pg_database WHERE datname = $1", [databaseName]);
  return rowCount === 1;
}

export async function createDatabase(databaseName: string) {
  const { rowCount } = await runQuery("SELECT FROM pg_available_extensions WHERE name = 'postgis'");
  if (rowCount === 0) {
    throw new Error("PostGIS is missing: install the PostGIS package for your PostgreSQL version.");
  }
  await runQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName: string) {
  await runQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
