import { expect } from "@playwright/test";

import { buildSighting } from "@/dev/backend/seed/reportTemplates";

import { chooseOption } from "./dashboardActions";
import { createReport, createUniqueWord, KORAPUT_POSITION, test } from "./fixtures";

// Filed out of time order. The herd of 9 is 300 km from the others.
const SIGHTINGS = [
  { count: 5, ageHours: 10, position: { lat: 21.45, lng: 84.2 } },
  { count: 3, ageHours: 50, position: { lat: 21.4, lng: 84.25 } },
  { count: 9, ageHours: 30, position: KORAPUT_POSITION },
];

test.beforeEach(async ({ page, openPage, clients }) => {
  const species = createUniqueWord();
  for (const { count, ...capture } of SIGHTINGS) {
    await createReport(
      clients.field,
      buildSighting(species, { count, conflict: ["livestock"] }, "", []),
      capture,
    );
  }
  await openPage("wildlife");
  await chooseOption(page.getByRole("main"), "Species", species);
  await page.getByText(`3 of 3 · ${species}`).waitFor();
});

test("shows the sightings up to the slider's time", async ({ page }) => {
  await page.getByRole("slider", { name: "Time" }).press("Home");

  await expect(page.getByRole("button", { name: /^Sighting/ })).toHaveCount(1);
  await expect(page.getByText(/^1 of 3/)).toContainText("3 animals");
});

test("draws a line only between sightings that are close together", async ({ page }) => {
  await expect(page.locator(".leaflet-overlay-pane path")).toHaveCount(1);
});

test("counts conflicts by kind and division", async ({ page }) => {
  await expect(page.getByRole("row", { name: "Sambalpur" }).getByRole("cell")).toHaveText([
    "Sambalpur",
    "–",
    "2",
    "–",
    "–",
  ]);
});
