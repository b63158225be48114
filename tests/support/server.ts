import { randomUUID } from "node:crypto";

import { createApiClient, unwrapResult } from "@/api/client";
import { DEV_PASSWORD } from "@/dev/accounts";
import { signIn } from "@/dev/backend/apiClient";

import { LOCATION } from "./reportBuilders";

export const API_URL = process.env.TEST_API_URL;

export const admin = createApiClient({
  baseUrl: API_URL,
  headers: { Authorization: `Bearer ${process.env.TEST_ADMIN_TOKEN}` },
});

export async function createTemporaryAccount(role = "field") {
  const { divisions } = await unwrapResult(admin.GET("/boundaries"));
  // A division for each worker keeps a parallel test's reports out of this one's lists and alerts.
  const divisionId = divisions[Number(process.env.JEST_WORKER_ID)].id;
  const suffix = randomUUID().slice(0, 8);
  const body = { name: `Tester ${suffix}`, email: `${suffix}@forest.example`, role, divisionId };
  const { user, temporaryPassword } = await unwrapResult(admin.POST("/users", { body }));
  return { ...user, password: temporaryPassword };
}

/** Every test has accounts of its own, so tests can share one server. */
export async function createAccount(role = "field") {
  const account = await createTemporaryAccount(role);
  const client = await signIn(API_URL, account.email, account.password);
  await client.PUT("/me/password", {
    body: { currentPassword: account.password, newPassword: DEV_PASSWORD },
  });
  return { ...account, password: DEV_PASSWORD, client };
}

export function setAccountActive({ id }, active) {
  return unwrapResult(admin.PATCH("/users/{id}", { params: { path: { id } }, body: { active } }));
}

export async function putReport({ client }, overrides = {}) {
  const details = {
    stage: "active",
    areaHa: 4,
    fireType: "crown",
    threatToSettlement: false,
    resources: "",
  };
  const body = {
    ...LOCATION,
    type: "fire",
    details,
    capturedAt: new Date().toISOString(),
    ...overrides,
  };
  return unwrapResult(
    client.PUT("/reports/{id}", { params: { path: { id: randomUUID() } }, body }),
  );
}

export function getReport(id) {
  return unwrapResult(admin.GET("/reports/{id}", { params: { path: { id } } }));
}

export function changeStatus(id, to) {
  return unwrapResult(
    admin.POST("/reports/{id}/status", { params: { path: { id } }, body: { to } }),
  );
}

export async function listReports({ id }) {
  return (await unwrapResult(admin.GET("/reports", { params: { query: { authorId: id } } }))).items;
}
