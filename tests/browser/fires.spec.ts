import { expect } from "@playwright/test";

import { URGENT_FIRE } from "@/dev/backend/seed/reportTemplates";

import { clickButton } from "./dashboardActions";
import { createReport, test } from "./fixtures";

const KALAHANDI_POSITION = { lat: 19.9, lng: 83.16 };

test("shows a hotspot's details when it is clicked", async ({ page, openPage }) => {
  await openPage("fires", "supervisor");
  await page.getByRole("table", { name: "Persistent sites" }).getByTitle("Show on the map").click();

  await page.getByRole("button", { name: "Hotspot", exact: true }).first().press("Enter");

  await expect(page.getByRole("region", { name: "Hotspot details" })).toContainText(
    "Probably industrial",
  );
});

test("draws a heat map of a whole year", async ({ page, openPage }) => {
  await openPage("fires");
  await clickButton(page, "Dates");
  await clickButton(page, "Last 12 months");

  await clickButton(page, "Heat");

  const hasPaintedPixel = (canvas: HTMLCanvasElement) =>
    canvas.getContext("2d")!.getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);
  await expect
    .poll(() => page.locator(".leaflet-heatmap-layer").evaluate(hasPaintedPixel))
    .toBe(true);
});

test("gives a division's median time to acknowledge", async ({ page, openPage, clients }) => {
  const id = await createReport(clients.outsider, URGENT_FIRE, { position: KALAHANDI_POSITION });
  await clients.admin.POST("/reports/{id}/status", {
    params: { path: { id } },
    body: { to: "acknowledged" },
  });

  await openPage("fires");

  await expect(
    page.getByRole("table", { name: "Fires by division" }).getByRole("row", { name: "Kalahandi" }),
  ).toContainText("< 1 min");
});

test("shows the state of each source and push gateway", async ({ page, openPage }) => {
  await openPage("fires");

  await expect(
    page.getByRole("region", { name: "Sources and push" }).getByRole("group"),
  ).toHaveText([
    /MODIS.*Up to date/,
    /VIIRS.*Up to date/,
    /VIIRS.*Up to date/,
    /Android.*Nothing sent yet/,
    /iPhone.*Not set up/,
  ]);
});

test("confirms a persistent site as industrial, and withdraws it", async ({ page, openPage }) => {
  await openPage("fires");
  const site = page
    .getByRole("table", { name: "Persistent sites" })
    .getByRole("row", { name: "Angul" });

  await clickButton(site, "Confirm industrial");
  await clickButton(page.getByRole("dialog"), "Confirm");
  await expect(site).toContainText("Industrial · Anil Mohanty");

  await clickButton(site, "Withdraw");
  await clickButton(page.getByRole("dialog"), "Withdraw");
  await expect(site).toContainText("Raises alerts");
});
