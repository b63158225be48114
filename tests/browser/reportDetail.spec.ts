import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { TIMBER_SEIZURE, URGENT_FIRE } from "@/dev/backend/seed/reportTemplates";

import { clickButton, readDownload } from "./dashboardActions";
import { createReport, KORAPUT_POSITION, test } from "./fixtures";

test.describe("a submitted seizure", () => {
  test.beforeEach(async ({ openPage, clients }) => {
    await openPage(`reports/${await createReport(clients.field, TIMBER_SEIZURE)}`, "supervisor");
  });

  test("shows its fields", async ({ page }) => {
    await expect(
      page.getByRole("region", { name: "Seizure report" }).getByRole("definition"),
    ).toHaveText([
      "3.4 m³",
      "₹1,85,000",
      "OD 15 K 4821",
      "2",
      "OR 41/2026-27",
      TIMBER_SEIZURE.notes,
    ]);
  });

  test("opens a photo at full size", async ({ page }) => {
    await clickButton(page, "Open Photo 2");

    await expect(page.getByRole("dialog").getByRole("img", { name: "Photo 2" })).toHaveJSProperty(
      "naturalWidth",
      1200,
    );
  });

  test("downloads its document", async ({ page }) => {
    const content = await readDownload(page.getByRole("button", { name: "Download Document 1" }));

    expect(String(content)).toMatch(/^%PDF-/);
  });

  test("moves through every status to closed", async ({ page }) => {
    await clickButton(page, "Acknowledge");
    await clickButton(page, "Mark action taken");
    await clickButton(page, "Close report");

    await expect(page.getByRole("region", { name: "History" })).toContainText(
      /Acknowledged.*Action taken.*Closed/,
    );
  });

  test("cannot be rejected without a reason", async ({ page }) => {
    await clickButton(page, "Reject");

    await expect(page.getByRole("dialog").getByRole("button", { name: "Reject" })).toBeDisabled();
  });

  test("records the reason for a rejection", async ({ page }) => {
    await clickButton(page, "Reject");
    await page.getByLabel("Reason").fill("Filed twice");
    await clickButton(page.getByRole("dialog"), "Reject");

    await expect(page.getByRole("region", { name: "History" })).toContainText(
      /Rejected.*Filed twice/,
    );
  });

  test("shows a comment's markup as text", async ({ page }) => {
    const text = "<img src=x onerror=alert(1)>";

    await page.getByLabel("Comment").fill(text);
    await clickButton(page, "Send comment");

    await expect(page.getByRole("paragraph").filter({ hasText: text })).toBeVisible();
  });

  test("keeps a comment that could not be sent", async ({ page }) => {
    await page.route("**/comments", (route) => route.abort());

    await page.getByLabel("Comment").fill("Send the logs to the depot");
    await clickButton(page, "Send comment");

    await expect(page.getByRole("alert")).toContainText("The server cannot be reached");
    await expect(page.getByLabel("Comment")).toHaveValue("Send the logs to the depot");
  });
});

test("hides another division's report from a supervisor", async ({ page, openPage, clients }) => {
  const reportId = await createReport(clients.outsider, URGENT_FIRE, {
    position: KORAPUT_POSITION,
  });

  await openPage(`reports/${reportId}`, "supervisor");

  await expect(page.getByText("Report not found")).toBeVisible();
});

test.describe("the evidence sheet", () => {
  test("gives the SHA-256 of each attachment", async ({ page, openPage, clients }) => {
    const id = await createReport(clients.field, TIMBER_SEIZURE);
    const { data: report } = await clients.field.GET("/reports/{id}", { params: { path: { id } } });

    await openPage(`reports/${id}/evidence`);

    await expect(page.getByText(/^SHA-256/)).toHaveText(
      report!.attachments.map(({ sha256 }) => `SHA-256 ${sha256}`),
    );
  });

  test("gives both positions of a moved pin, and the time in the state's zone", async ({
    page,
    openPage,
    clients,
  }) => {
    const id = randomUUID();
    const location = {
      lat: 21.51,
      lng: 84.01,
      originalLat: 21.5,
      originalLng: 84,
      locationEdited: true,
    };
    await clients.field.PUT("/reports/{id}", {
      params: { path: { id } },
      body: { ...URGENT_FIRE, ...location, capturedAt: "2026-03-09T08:48:05Z" },
    });

    await openPage(`reports/${id}/evidence`);

    await expect(page.getByRole("definition")).toContainText([
      "21.51000° N, 84.01000° E",
      "21.50000° N, 84.00000° E",
      "9 Mar 2026, 14:18:05 IST",
    ]);
  });

  test("prints a seizure with three attachments on one page", async ({
    page,
    openPage,
    clients,
  }) => {
    await openPage(`reports/${await createReport(clients.field, TIMBER_SEIZURE)}/evidence`);
    await page.getByRole("img", { name: "Photo 2" }).waitFor();

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(String(pdf).match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
});
