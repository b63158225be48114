import { expect, type Page } from "@playwright/test";

import { buildSighting, TIMBER_SEIZURE, URGENT_FIRE } from "@/dev/backend/seed/reportTemplates";

import { chooseOption, clickButton, readDownload } from "./dashboardActions";
import { createReport, createUniqueWord, KORAPUT_POSITION, test } from "./fixtures";

function getReportLinks(page: Page) {
  return page.getByRole("table", { name: "Reports" }).getByRole("link");
}

test("keeps its filters across a reload", async ({ page, openPage, clients }) => {
  const notes = createUniqueWord();
  await createReport(clients.field, { ...URGENT_FIRE, notes });
  await createReport(clients.field, { ...TIMBER_SEIZURE, notes });
  await createReport(clients.field, TIMBER_SEIZURE);
  await openPage("reports");

  await page.getByRole("searchbox").fill(notes);
  await chooseOption(page.getByRole("search"), "Type", "Seizure");
  await page.waitForURL(`reports?q=${notes}&type=seizure`);
  await page.reload();

  await expect(getReportLinks(page)).toHaveText([/Timber seizure/]);
});

test("filters by capture date", async ({ page, openPage, clients }) => {
  const notes = createUniqueWord();
  await createReport(clients.field, buildSighting("Gaur", {}, notes, []), { ageHours: 24 });
  await createReport(clients.field, buildSighting("Sambar", {}, notes, []), { ageHours: 240 });
  await openPage(`reports?q=${notes}`);

  await clickButton(page, "Dates");
  await clickButton(page, "Last 7 days");

  await expect(getReportLinks(page)).toHaveText([/Gaur/]);
});

test("ignores malformed filters in the URL", async ({ page, openPage, clients }) => {
  const notes = createUniqueWord();
  await createReport(clients.field, buildSighting("Gaur", {}, notes, []));

  await openPage(`reports?q=${notes}&type=flood&divisionId=abc&from=2027-02-30&to=soon`);

  await expect(getReportLinks(page)).toHaveText([/Gaur/]);
});

test("lists only a supervisor's own division", async ({ page, openPage, clients }) => {
  const notes = createUniqueWord();
  await createReport(clients.field, buildSighting("Gaur", {}, notes, []));
  await createReport(clients.outsider, buildSighting("Tiger", {}, notes, []), {
    position: KORAPUT_POSITION,
  });

  await openPage(`reports?q=${notes}`, "supervisor");

  await expect(getReportLinks(page)).toHaveText([/Gaur/]);
});

test("loads the next page on request", async ({ page, openPage, clients }) => {
  const template = buildSighting("Gaur", {}, createUniqueWord(), []);
  await Promise.all(Array.from({ length: 51 }, () => createReport(clients.field, template)));
  await openPage(`reports?q=${template.notes}`);

  await clickButton(page, "Show more");

  await expect(getReportLinks(page)).toHaveCount(51);
});

test("offers to clear filters that match nothing", async ({ page, openPage }) => {
  await openPage(`reports?q=${createUniqueWord()}`);

  await clickButton(page, "Clear filters");

  await expect(page.getByRole("searchbox")).toBeEmpty();
});

test("loads the list on Retry after a network failure", async ({
  page,
  openPage,
  backend,
  clients,
}) => {
  await createReport(clients.field, buildSighting("Gaur", {}, "", []));
  await page.route(`${backend.apiUrl}/reports`, (route) => route.abort(), { times: 2 });
  await openPage("reports");

  await clickButton(page, "Retry");

  await expect(getReportLinks(page).first()).toContainText("Gaur");
});

for (const { format, expectedStart } of [
  { format: "CSV", expectedStart: /^\uFEFF/ },
  { format: "GeoJSON", expectedStart: /^\{"type":"FeatureCollection"/ },
  { format: "KML", expectedStart: /^<\?xml/ },
]) {
  test(`exports the filtered reports as ${format}`, async ({ page, openPage, clients }) => {
    const notes = createUniqueWord();
    await createReport(clients.field, buildSighting("ହାତୀ", {}, notes, []));
    const otherReportId = await createReport(clients.field, buildSighting("Gaur", {}, "", []));
    await openPage(`reports?q=${notes}`);

    await clickButton(page, "Export");
    const content = String(await readDownload(page.getByRole("menuitem", { name: format })));

    expect(content).toMatch(expectedStart);
    expect(content).toContain("ହାତୀ");
    expect(content).not.toContain(otherReportId);
  });
}
