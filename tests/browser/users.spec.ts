import { expect, type Page } from "@playwright/test";

import { DEV_ACCOUNTS } from "@/dev/accounts";
import { signIn } from "@/dev/backend/apiClient";

import {
  chooseOption,
  chooseRowAction,
  clickButton,
  pickImportFile,
  readDownload,
} from "./dashboardActions";
import { createUniqueWord, createUser, test } from "./fixtures";

async function submitNewAccount(page: Page, email: string) {
  await clickButton(page, "New account");
  const dialog = page.getByRole("dialog");
  await dialog.getByLabel("Name").fill("Sasmita Bhoi");
  await dialog.getByLabel("Email").fill(email);
  await chooseOption(dialog, "Division", "Angul");
  await clickButton(dialog, "Create account");
}

test("creates an account whose temporary password signs in", async ({
  page,
  openPage,
  backend,
}) => {
  const email = `${createUniqueWord()}@forest.example`;
  await openPage("users");

  await submitNewAccount(page, email);

  const password = await page.getByRole("code").innerText();
  await expect(signIn(backend.apiUrl, email, password)).resolves.toHaveProperty("token");
});

test("keeps the form when the email is taken", async ({ page, openPage }) => {
  await openPage("users");

  await submitNewAccount(page, DEV_ACCOUNTS.field.email);

  await expect(page.getByRole("alert")).toHaveText("Another account already uses this email.");
  await expect(page.getByRole("dialog").getByLabel("Name")).toHaveValue("Sasmita Bhoi");
});

test("finds an account by part of its name, with its last contact", async ({ page, openPage }) => {
  await openPage("users");

  await page.getByRole("searchbox").fill("sunita");

  await expect(page.getByRole("row")).toHaveText([
    /Last contact/,
    /Sunita Pradhan.*(just now|min ago)/,
  ]);
});

test("changes an account's role", async ({ page, openPage, clients }) => {
  const { name } = await createUser(clients.admin, "field");
  await openPage(`users?q=${name}`);

  await chooseRowAction(page, name, "Edit");
  await chooseOption(page.getByRole("dialog"), "Role", "Supervisor");
  await clickButton(page, "Save");

  await expect(page.getByRole("row", { name })).toContainText("Supervisor");
});

test("reactivates a deactivated account", async ({ page, openPage, clients }) => {
  const { id, name } = await createUser(clients.admin, "field");
  await clients.admin.PATCH("/users/{id}", { params: { path: { id } }, body: { active: false } });
  await openPage(`users?q=${name}&status=deactivated`);

  await chooseRowAction(page, name, "Reactivate");
  await clickButton(page, "Reactivate");

  await expect(page.getByText("No matching accounts")).toBeVisible();
});

test("refuses to deactivate the last administrator", async ({ page, openPage }) => {
  await openPage("users?role=admin");

  await chooseRowAction(page, DEV_ACCOUNTS.admin.name, "Deactivate");
  await clickButton(page, "Deactivate");

  await expect(page.getByRole("alert")).toContainText("last active administrator");
});

test("resets the passwords of the selected accounts", async ({ page, openPage, clients }) => {
  const familyName = createUniqueWord();
  await createUser(clients.admin, "field", `Ajay ${familyName}`);
  await createUser(clients.admin, "field", `Usha ${familyName}`);
  await openPage(`users?q=${familyName}`);

  await page.getByLabel("Select all shown").check();
  await clickButton(page, "Reset passwords");
  await clickButton(page, "Reset");

  await expect(page.getByRole("dialog").getByRole("code")).toHaveCount(2);
});

test("keeps a formula inert in the downloaded passwords", async ({ page, openPage, clients }) => {
  const { name, email } = await createUser(clients.admin, "field", "=1+1");
  await openPage(`users?q=${email}`);
  await chooseRowAction(page, name, "Reset password");
  await clickButton(page, "Reset");

  const csv = await readDownload(page.getByRole("button", { name: "Download CSV" }));

  expect(String(csv)).toContain(`"'=1+1",${email}`);
});

test("previews an office's staff list with the line of each problem", async ({
  page,
  openPage,
}) => {
  const lines = [
    "\uFEFFStaff list 2027;;;",
    " NAME ; Email ;Role;Division",
    `Rina Soren;${createUniqueWord()}@forest.example;Field official;Angul`,
    ";;;",
    "Manas Dash;m.dash@forest.example;field;Atlantis",
  ];
  await openPage("users");

  await pickImportFile(page, "Import staff", "staff.csv", lines.join("\r\n"));

  await expect(
    page.getByRole("table", { name: "Rows with a problem" }).getByRole("cell"),
  ).toHaveText(["5", /Atlantis/]);
  await expect(page.getByRole("button", { name: "Create 1 account" })).toBeEnabled();
});

test("says which columns a staff list lacks", async ({ page, openPage }) => {
  await openPage("users");

  await pickImportFile(
    page,
    "Import staff",
    "staff.csv",
    "name,role,division\nRina Soren,field,Angul",
  );

  await expect(page.getByRole("alert")).toContainText(/columns: email/i);
});

test("offers an import's passwords across a reload, until they are downloaded", async ({
  page,
  openPage,
}) => {
  const email = `${createUniqueWord()}@forest.example`;
  const downloadButton = page.getByRole("button", { name: "Download passwords" });
  await openPage("users");
  await pickImportFile(
    page,
    "Import staff",
    "staff.csv",
    `name,email,role,division\nRina Soren,${email},field,Angul`,
  );
  await clickButton(page, "Create 1 account");
  await downloadButton.waitFor();

  await page.reload();
  const csv = await readDownload(downloadButton);

  expect(String(csv)).toContain(email);
  await expect(downloadButton).toBeHidden();
});
