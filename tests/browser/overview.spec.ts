import { expect } from "@playwright/test";

import { buildSighting, TIMBER_SEIZURE, URGENT_FIRE } from "@/dev/backend/seed/reportTemplates";

import { chooseOption, clickButton } from "./dashboardActions";
import { createReport, createUniqueWord, test } from "./fixtures";

const MALKANGIRI_POSITION = { lat: 18.35, lng: 81.9 };

test("shows a new report in the feed without a reload", async ({ page, openPage, clients }) => {
  const species = createUniqueWord();
  await Promise.all([page.waitForResponse("**/reports?*"), openPage("")]);

  await createReport(clients.field, buildSighting(species, {}, "", []));

  await expect(page.getByRole("region", { name: "Latest reports" })).toContainText(species);
});

test("counts the chosen division's seizures and their value", async ({
  page,
  openPage,
  clients,
}) => {
  await createReport(clients.admin, TIMBER_SEIZURE, {
    position: MALKANGIRI_POSITION,
    ageHours: 30,
  });
  await openPage("");

  await chooseOption(page.getByRole("main"), "Division", "Malkangiri");
  await clickButton(page, "Dates");
  await clickButton(page, "Last 7 days");

  await expect(
    page.getByRole("link", { name: "Seizures 1 ₹1.9 lakh estimated value" }),
  ).toBeVisible();
});

test("counts a fire from an earlier day as active today", async ({ page, openPage, clients }) => {
  await createReport(clients.outsider, URGENT_FIRE, {
    position: MALKANGIRI_POSITION,
    ageHours: 30,
  });
  await openPage("");

  await chooseOption(page.getByRole("main"), "Division", "Malkangiri");

  await expect(page.getByRole("link", { name: "Fire reports 0 1 fire active now" })).toBeVisible();
});

test("opens a fire report from its alert", async ({ page, openPage, clients }) => {
  const reportId = await createReport(clients.field, URGENT_FIRE);
  await openPage("", "supervisor");

  await clickButton(page, /^Alerts/);
  await page.getByRole("link", { name: "Fire reported in Sambalpur" }).first().click();

  await expect(page).toHaveURL(`reports/${reportId}`);
});

test("opens a page from the menu at tablet width", async ({ page, openPage }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openPage("");

  await clickButton(page, "Open menu");
  await page.getByRole("link", { name: "Audit log" }).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Audit log");
});
