import { expect } from "@playwright/test";

import { DEV_ACCOUNTS, DEV_DIVISION_NAME, DEV_PASSWORD } from "@/dev/accounts";
import { signIn } from "@/dev/backend/apiClient";
import { createAccount } from "@/dev/backend/seed/accounts";

import { chooseAccountAction, submitNewPassword, submitSignIn } from "./dashboardActions";
import { createUniqueWord, createUser, test as base } from "./fixtures";

const NEW_PASSWORD = "sal-teak-mahua";

const test = base.extend<{ signedInEmail: string }>({
  /** Signs in as a new supervisor, whose account the test may change. */
  signedInEmail: async ({ page, backend }, provide) => {
    const email = `${createUniqueWord()}@forest.example`;
    await createAccount(backend.runCli, {
      name: "Gopal Kisan",
      email,
      role: "supervisor",
      divisionName: DEV_DIVISION_NAME,
    });
    await page.goto("reports");
    await submitSignIn(page, email);
    await page.getByRole("navigation").waitFor();
    await provide(email);
  },
});

test("opens the requested page after sign-in", async ({ page }) => {
  await page.goto("audit");

  await submitSignIn(page, DEV_ACCOUNTS.admin.email);

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Audit log");
});

test("refuses a wrong password", async ({ page }) => {
  await page.goto("");

  await submitSignIn(page, DEV_ACCOUNTS.admin.email, "wrong-password");

  await expect(page.getByRole("alert")).toContainText("Invalid credentials");
});

test("refuses a deactivated account", async ({ page }) => {
  await page.goto("");

  await submitSignIn(page, DEV_ACCOUNTS.deactivated.email);

  await expect(page.getByRole("alert")).toContainText("Account deactivated");
});

test("points field staff to the app", async ({ page, openPage }) => {
  await openPage("reports", "field");

  await expect(page.getByRole("heading")).toHaveText("Use the Machan app");
});

test("keeps a supervisor out of the administration pages", async ({ page, openPage }) => {
  await openPage("users", "supervisor");

  await expect(page.getByText("For administrators only")).toBeVisible();
  await expect(page.getByRole("link", { name: "Users" })).toBeHidden();
});

test("requires a new password after a sign-in with a temporary one", async ({ page, clients }) => {
  const { email, temporaryPassword } = await createUser(clients.admin, "supervisor");
  await page.goto("reports");
  await submitSignIn(page, email, temporaryPassword);

  await submitNewPassword(page, temporaryPassword, NEW_PASSWORD);

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Reports");
});

test("changes the user's own password", async ({ page, backend, signedInEmail }) => {
  await chooseAccountAction(page, "Change password");

  await submitNewPassword(page, DEV_PASSWORD, NEW_PASSWORD);

  await expect(page.getByText("Password changed")).toBeVisible();
  await expect(signIn(backend.apiUrl, signedInEmail, NEW_PASSWORD)).resolves.toHaveProperty(
    "token",
  );
});

test("returns to sign-in when the account is deactivated", async ({
  page,
  clients,
  signedInEmail,
}) => {
  const { data: users } = await clients.admin.GET("/users", {
    params: { query: { q: signedInEmail } },
  });

  await clients.admin.PATCH("/users/{id}", {
    params: { path: { id: users!.items[0]!.id } },
    body: { active: false },
  });

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("stays signed out after a sign-out and a reload", async ({ page }) => {
  await page.goto("reports");
  await submitSignIn(page, DEV_ACCOUNTS.supervisor.email);

  await chooseAccountAction(page, "Sign out");
  await page.getByLabel("Email").waitFor();
  await page.reload();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
