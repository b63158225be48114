import path from "node:path";

import { DEV_ACCOUNTS, DEV_DIVISION_NAME, DEV_PASSWORD } from "../../accounts";
import { signIn } from "../apiClient";
import { REPOSITORY_DIRECTORY, type RunCli } from "../serverProcess";
import { waitUntil } from "../waitUntil";

const STATE_PATH = path.join(REPOSITORY_DIRECTORY, "assets/map/state.geojson");
export const DIVISIONS_PATH = path.join(__dirname, "../demo-divisions.geojson");

export interface SeedAccount {
  name: string;
  email: string;
  role: "field" | "supervisor" | "admin";
  divisionName?: string;
}

/** Creates an account whose password is `DEV_PASSWORD`. */
export async function createAccount(runCli: RunCli, account: SeedAccount) {
  const { name, email, role, divisionName } = account;
  const divisionArgs = divisionName ? ["--division", divisionName] : [];
  await runCli(
    ["user", "create", "--email", email, "--name", name, "--role", role, ...divisionArgs],
    DEV_PASSWORD,
  );
}

/** Runs before `machan serve`, whose first poll needs the state boundary. */
export async function seedAccounts(runCli: RunCli) {
  await runCli(["boundary", "import", STATE_PATH]);
  await runCli(["division", "import", "--name-property", "name", DIVISIONS_PATH]);
  await Promise.all(
    Object.values(DEV_ACCOUNTS).map((account) =>
      createAccount(runCli, { ...account, divisionName: DEV_DIVISION_NAME }),
    ),
  );
}

/** Deactivates the deactivated login, and waits for the first hotspot poll. */
export async function finishAccountSeed(apiUrl: string) {
  const admin = await signIn(apiUrl, DEV_ACCOUNTS.admin.email);
  const { data: users } = await admin.GET("/users", {
    params: { query: { q: DEV_ACCOUNTS.deactivated.email } },
  });
  for (const { id } of users!.items) {
    await admin.PATCH("/users/{id}", { params: { path: { id } }, body: { active: false } });
  }
  await waitUntil("every hotspot source is fresh", async () => {
    const { data: health } = await admin.GET("/system-health");
    return health!.sources.every((source) => source.state === "fresh");
  });
}
