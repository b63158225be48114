import { expect } from "@playwright/test";

import { DEV_ACCOUNTS, DEV_PASSWORD } from "@/dev/accounts";
import { signIn } from "@/dev/backend/apiClient";
import { createAccount } from "@/dev/backend/seed/accounts";
import { URGENT_FIRE } from "@/dev/backend/seed/reportTemplates";
import type { Backend } from "@/dev/backend/startBackend";

import {
  chooseOption,
  chooseRowAction,
  clickButton,
  pickImportFile,
  readDownload,
  submitSignIn,
} from "./dashboardActions";
import { startDashboardBackend } from "./dashboardBuild";
import { createReport, test as base } from "./fixtures";
import { buildGeoJson } from "./geoFiles";

const DIVISIONS_FILE = buildGeoJson(["Hirakud", 83.75, 21.25], ["Rairakhol", 84.25, 21]);
const GUARD = { name: "Rina Soren", email: "r.soren@forest.example" };

const test = base.extend<{ emptyBackend: Backend }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  emptyBackend: async ({}, provide) => {
    const emptyBackend = await startDashboardBackend("none");
    await provide(emptyBackend);
    await emptyBackend.stop();
  },
});

test("a new administrator goes from an empty database to a first report", async ({
  page,
  emptyBackend,
}) => {
  const { apiUrl, runCli } = emptyBackend;
  const openLink = (name: string) => page.getByRole("link", { name, exact: true }).click();

  await test.step("sign in with the account from the command line", async () => {
    await createAccount(runCli, DEV_ACCOUNTS.admin);
    await page.goto(`${apiUrl}/dashboard/`);
    await submitSignIn(page, DEV_ACCOUNTS.admin.email);
  });

  await test.step("import the divisions and the state boundary", async () => {
    await openLink("Go to Divisions");
    await pickImportFile(page, "Import divisions", "divisions.geojson", DIVISIONS_FILE);
    await chooseOption(page.getByRole("dialog"), "Name property", /^DIV_NAME/);
    await clickButton(page, "Import 2 divisions");
    await pickImportFile(page, "Import state boundary", "divisions.geojson", DIVISIONS_FILE);
    await clickButton(page, "Import boundary");
    await expect(page.getByText("No state boundary is imported yet")).toBeHidden();
  });

  const temporaryPassword = await test.step("import the staff list", async () => {
    await openLink("Users");
    await pickImportFile(
      page,
      "Import staff",
      "staff.csv",
      `Name,Email,Role,Division\n${GUARD.name},${GUARD.email},field,Hirakud`,
    );
    await clickButton(page, "Create 1 account");
    const csv = await readDownload(page.getByRole("button", { name: "Download passwords" }));
    return String(csv).trim().split(",").at(-1)!;
  });

  const guard = await signIn(apiUrl, GUARD.email, temporaryPassword);
  await guard.PUT("/me/password", {
    body: { currentPassword: temporaryPassword, newPassword: DEV_PASSWORD },
  });

  await test.step("watch the guard's report arrive", async () => {
    await openLink("Overview");
    await page.getByText("No reports yet").waitFor();
    await createReport(guard, URGENT_FIRE);
    await expect(page.getByRole("link", { name: "Surface fire" })).toContainText(
      `Hirakud · ${GUARD.name}`,
    );
  });

  await test.step("deactivate the guard, whose next report is refused", async () => {
    await openLink("Users");
    await chooseRowAction(page, GUARD.name, "Deactivate");
    await clickButton(page, "Deactivate");
    await expect(page.getByRole("row", { name: GUARD.name })).toContainText("Deactivated");
    await expect(createReport(guard, URGENT_FIRE)).rejects.toThrow("account_deactivated");
  });
});
