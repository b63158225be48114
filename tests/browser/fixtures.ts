import { randomUUID } from "node:crypto";

import { expect, test as base } from "@playwright/test";

import { DEV_ACCOUNTS } from "@/dev/accounts";
import { signIn, type SignedInClient } from "@/dev/backend/apiClient";
import { SAMBALPUR_OUTSKIRTS } from "@/dev/backend/places";
import { createAccount, type SeedAccount } from "@/dev/backend/seed/accounts";
import { fileReport } from "@/dev/backend/seed/fileReport";
import type { ReportTemplate } from "@/dev/backend/seed/reportTemplates";
import type { Backend } from "@/dev/backend/startBackend";

import { startDashboardBackend } from "./dashboardBuild";

type Role = "admin" | "supervisor" | "field";

interface TestFixtures {
  /** Opens a dashboard path with a session of the role's test login. */
  openPage: (path: string, role?: Role) => Promise<void>;
  /** Fails the test on an uncaught error, a policy violation or a request to another host. */
  checkPageProblems: void;
}

/** The tests of a worker share one server, so each creates the records that it asserts on. */
interface WorkerFixtures {
  backend: Backend;
  /** The test logins, and a field official of another division. */
  clients: Record<Role | "outsider", SignedInClient>;
}

const OUTSIDER: SeedAccount = {
  name: "Kamala Gadaba",
  email: "k.gadaba@forest.example",
  role: "field",
  divisionName: "Koraput",
};

export const KORAPUT_POSITION = { lat: 18.75, lng: 82.6 };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const backend = await startDashboardBackend("accounts");
      await provide(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],
  clients: [
    async ({ backend }, provide) => {
      await createAccount(backend.runCli, OUTSIDER);
      const signInAs = ({ email }: SeedAccount) => signIn(backend.apiUrl, email);
      await provide({
        admin: await signInAs(DEV_ACCOUNTS.admin),
        supervisor: await signInAs(DEV_ACCOUNTS.supervisor),
        field: await signInAs(DEV_ACCOUNTS.field),
        outsider: await signInAs(OUTSIDER),
      });
    },
    { scope: "worker" },
  ],
  baseURL: ({ backend }, provide) => provide(`${backend.apiUrl}/dashboard/`),
  openPage: ({ page, clients }, provide) =>
    provide(async (path, role = "admin") => {
      const session = JSON.stringify({ state: { token: clients[role].token } });
      await page.addInitScript((value) => localStorage.setItem("machan-session", value), session);
      await page.goto(path);
    }),
  checkPageProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) problems.push(message.text());
      });
      page.on("request", (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) problems.push(request.url());
      });
      await provide();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/** A word that no other test's records contain. */
export function createUniqueWord(): string {
  return `x${randomUUID().slice(0, 8)}`;
}

/** Files a report, by default just now and in the test logins' division. Returns its id. */
export function createReport(
  author: SignedInClient,
  template: ReportTemplate,
  { position = SAMBALPUR_OUTSKIRTS, ageHours = 0 } = {},
): Promise<string> {
  return fileReport(author, { template, position, ageHours });
}

export async function createUser(admin: SignedInClient, role: Role, name = createUniqueWord()) {
  const { data: session } = await admin.GET("/me");
  const email = `${createUniqueWord()}@forest.example`;
  const { data } = await admin.POST("/users", {
    body: { name, email, role, divisionId: session!.user.divisionId },
  });
  return { ...data!.user, temporaryPassword: data!.temporaryPassword };
}
