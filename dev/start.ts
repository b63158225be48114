/** `npm run dev`: the API, the stub server, Metro and the dashboard. `--lan` also serves phones. */
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";
import getPort from "get-port";

import { DEV_ACCOUNTS, DEV_PASSWORD } from "./accounts";
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from "./backend/database";
import { DEV_DATA_DIRECTORY, REPOSITORY_DIRECTORY } from "./backend/serverProcess";
import { startServices } from "./backend/startServices";

const DATABASE_NAME = "machan_dev";
const PORTS = { api: 8080, stub: 8090, metro: 8081, dashboard: 5173 };
const LOOPBACK_ADDRESS = "127.0.0.1";

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address.");
  return lanInterface.address;
}

async function checkPortsAreFree() {
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await getPort({ port, host: LOOPBACK_ADDRESS })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use: stop the program that listens on it.`);
    }
  }
}

async function startDevServices(listenAddress: string, publicAddress: string) {
  const isFirstRun = !(await hasDatabase(DATABASE_NAME));
  if (isFirstRun) await createDatabase(DATABASE_NAME);
  console.log(
    isFirstRun ? `Building the server and seeding ${DATABASE_NAME}…` : "Building the server…",
  );

  const origins = [...new Set(["localhost", LOOPBACK_ADDRESS, publicAddress])].flatMap((host) => [
    `http://${host}:${PORTS.metro}`,
    `http://${host}:${PORTS.dashboard}`,
  ]);
  try {
    return await startServices(
      {
        databaseUrl: getDatabaseUrl(DATABASE_NAME),
        dataDirectory: DEV_DATA_DIRECTORY,
        host: listenAddress,
        apiPort: PORTS.api,
        stubPort: PORTS.stub,
      },
      { seed: isFirstRun ? "full" : "none", environment: { ALLOWED_ORIGINS: origins.join(",") } },
    );
  } catch (error) {
    // The next run would take a half-seeded database for a complete one.
    if (isFirstRun) await dropDatabase(DATABASE_NAME);
    throw error;
  }
}

function printSummary(apiUrl: string) {
  const logins = Object.entries(DEV_ACCOUNTS).map(
    ([label, { email }]) => `  ${label.padEnd(13)}${email}`,
  );
  console.log(`
  App preview  http://localhost:${PORTS.metro}
  Dashboard    http://localhost:${PORTS.dashboard}/dashboard/
  API          ${apiUrl}

Test logins, all with the password ${DEV_PASSWORD}
${logins.join("\n")}

Press Ctrl-C to stop.
`);
}

async function main() {
  const { lan: isLan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const publicAddress = isLan ? getLanAddress() : LOOPBACK_ADDRESS;
  const apiUrl = `http://${publicAddress}:${PORTS.api}`;
  // Ctrl-C reaches the child processes directly. This process stays to clean up after them.
  process.on("SIGINT", () => console.log("Stopping…"));

  await checkPortsAreFree();
  const services = await startDevServices(isLan ? "0.0.0.0" : LOOPBACK_ADDRESS, publicAddress);
  printSummary(apiUrl);

  const { result } = concurrently(
    [
      {
        name: "app",
        command: `expo start dev --port ${PORTS.metro} ${isLan ? "--lan" : "--localhost"}`,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_PUBLIC_STUB_URL: `http://${publicAddress}:${PORTS.stub}`,
        },
      },
      {
        name: "dashboard",
        command: `vite dashboard --port ${PORTS.dashboard} --strictPort --logLevel warn < /dev/null`,
        env: { VITE_API_URL: apiUrl },
      },
    ],
    // Raw mode gives Expo the terminal, for its QR code and keyboard commands.
    { cwd: REPOSITORY_DIRECTORY, raw: true, killOthersOn: ["success", "failure"] },
  );
  await result.catch(() => (process.exitCode = 1));
  await services.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
