import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { DEV_ACCOUNTS } from "@/dev/accounts";
import { DIVISIONS_PATH } from "@/dev/backend/seed/accounts";

import {
  chooseOption,
  chooseRowAction,
  clickButton,
  pickImportFile,
  submitSignIn,
} from "../browser/dashboardActions";

const DATA_ROUTES = /:\d+\/(reports|statistics|hotspots|system-health|persistent-sites)/;
const STAFF_CSV = `Name;Email;Role;Division
Sasmita Bhoi;s.bhoi@forest.example;Field official;Angul
Gopal Kisan;g.kisan@forest.example;Supervisor;Debagarh
Rina Soren;r.soren;Field official;Mayurbhanj
Manas Dash;m.dash@forest.example;Field official;Sambalpore
Bikash Naik;${DEV_ACCOUNTS.field.email};Field official;Sambalpur`;

export interface DashboardScene {
  name: string;
  path: string;
  /** Runs after the page has opened. */
  prepare?: (page: Page) => Promise<unknown>;
  isLoading?: boolean;
}

async function openFirstReport(page: Page) {
  await page.getByRole("table").getByRole("link").first().click();
  await page.getByRole("region", { name: "History" }).waitFor();
}

function buildReportScene(
  name: string,
  query: string,
  prepare?: DashboardScene["prepare"],
): DashboardScene {
  return {
    name,
    path: `reports?${query}`,
    prepare: (page) => openFirstReport(page).then(() => prepare?.(page)),
  };
}

export const SIGN_IN_SCENES: DashboardScene[] = [
  { name: "sign-in", path: "" },
  {
    name: "sign-in-failed",
    path: "",
    prepare: async (page) => {
      await submitSignIn(page, DEV_ACCOUNTS.deactivated.email);
      await page.getByRole("alert").waitFor();
    },
  },
];

export const PAGE_SCENES: DashboardScene[] = [
  { name: "overview", path: "" },
  ...["reports", "fires", "wildlife", "users", "divisions", "audit"].map((name) => ({
    name,
    path: name,
  })),
];

export const REPORT_SCENES: DashboardScene[] = [
  buildReportScene("report", "type=fire"),
  buildReportScene("evidence-sheet", "q=paddy+straw", async (page) => {
    await page.getByRole("link", { name: "Evidence sheet" }).click();
    await page.getByRole("article").waitFor();
  }),
];

export const STATE_SCENES: DashboardScene[] = [
  {
    name: "overview-week",
    path: "",
    prepare: (page) => clickButton(page, "Dates").then(() => clickButton(page, "Last 7 days")),
  },
  { name: "alerts", path: "", prepare: (page) => clickButton(page, /^Alerts/) },
  { name: "date-range", path: "reports", prepare: (page) => clickButton(page, "Dates") },
  { name: "reports-no-match", path: "reports?q=snow+leopard" },
  { name: "report-not-found", path: "reports/unknown" },
  buildReportScene("report-reject", "type=fire&status=submitted", (page) =>
    clickButton(page, "Reject"),
  ),
  buildReportScene("report-photo", "type=fire", (page) => clickButton(page, "Open Photo 1")),
  { name: "fires-heat", path: "fires", prepare: (page) => clickButton(page, "Heat") },
  { name: "wildlife-herd", path: "wildlife?species=Asian+elephant" },
  {
    name: "user-invalid",
    path: "users",
    prepare: async (page) => {
      await clickButton(page, "New account");
      await clickButton(page, "Create account");
    },
  },
  {
    name: "users-reset",
    path: "users?q=Ajay",
    prepare: async (page) => {
      await page.getByLabel("Select all shown").check();
      await clickButton(page, "Reset passwords");
      await clickButton(page, "Reset");
      await page.getByRole("table", { name: "Temporary passwords" }).waitFor();
    },
  },
  {
    name: "users-import",
    path: "users",
    prepare: (page) => pickImportFile(page, "Import staff", "staff.csv", STAFF_CSV),
  },
  {
    name: "divisions-import",
    path: "divisions",
    prepare: async (page) => {
      await pickImportFile(
        page,
        "Import divisions",
        "divisions.geojson",
        readFileSync(DIVISIONS_PATH, "utf8"),
      );
      await chooseOption(page.getByRole("dialog"), "Name property", /^name/);
    },
  },
  {
    name: "divisions-merge",
    path: "divisions",
    prepare: (page) => chooseRowAction(page, "Angul", "Merge"),
  },
  {
    name: "overview-loading",
    path: "",
    isLoading: true,
    prepare: async (page) => {
      await page.route(DATA_ROUTES, () => {});
      await page.reload();
    },
  },
  {
    name: "overview-failed",
    path: "",
    prepare: async (page) => {
      await page.route(DATA_ROUTES, (route) => route.abort());
      await page.reload();
    },
  },
];
