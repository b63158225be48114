import { expect } from "@playwright/test";

import { chooseOption, chooseRowAction, clickButton, pickImportFile } from "./dashboardActions";
import { createUniqueWord, test } from "./fixtures";
import { buildGeoJson, buildKml } from "./geoFiles";

test.beforeEach(({ openPage }) => openPage("divisions"));

test("renames a division", async ({ page }) => {
  await chooseRowAction(page, "Puri", "Rename");

  await page.getByRole("textbox", { name: "Name" }).fill("Puri Wildlife");
  await clickButton(page, "Rename");

  await expect(page.getByRole("row", { name: "Puri Wildlife" })).toBeVisible();
});

test("merges a division into another", async ({ page }) => {
  await chooseRowAction(page, "Bhadrak", "Merge");

  await chooseOption(page.getByRole("dialog"), "Merge into", "Baleshwar");
  await clickButton(page, "Merge");

  await expect(page.getByText("Merged Bhadrak into Baleshwar")).toBeVisible();
  await expect(page.getByRole("row", { name: "Bhadrak" })).toBeHidden();
});

test("previews features with one name as one division", async ({ page }) => {
  await pickImportFile(
    page,
    "Import divisions",
    "ranges.geojson",
    buildGeoJson(["Ghumsur", 84, 19.2], ["Ghumsur", 84.5, 19.2]),
  );

  await chooseOption(page.getByRole("dialog"), "Name property", /^DIV_NAME/);

  await expect(page.getByRole("dialog").getByRole("cell")).toHaveText([
    /Ghumsur.*2 shapes merged/,
    "New",
  ]);
});

test("imports a division from KML", async ({ page }) => {
  const name = createUniqueWord();
  await pickImportFile(page, "Import divisions", "division.kml", buildKml([name, 84.3, 19.3]));
  await chooseOption(page.getByRole("dialog"), "Name property", /^name/i);

  await clickButton(page, "Import 1 division");

  await expect(page.getByRole("table", { name: "Divisions", exact: true })).toContainText(name);
});

test("says so when a file has projected coordinates", async ({ page }) => {
  await pickImportFile(
    page,
    "Import divisions",
    "utm.geojson",
    buildGeoJson(["Ghumsur", 251_000, 2_190_000]),
  );

  await expect(page.getByRole("alert")).toContainText("projected coordinates");
});

test("warns before a smaller state boundary deletes hotspots", async ({ page }) => {
  await pickImportFile(
    page,
    "Import state boundary",
    "state.geojson",
    buildGeoJson(["State", 84, 21]),
  );

  await expect(page.getByRole("dialog")).toContainText(/This deletes \d+ stored hotspots/);
});
