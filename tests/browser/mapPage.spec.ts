import { expect, test as base } from "@playwright/test";

import { loadMapPage, MAP_CONFIGURATION, type MapPageHost } from "@/dev/bench/mapPageHost";
import type { AppMessage, HotspotAgeBand, MapHotspot, MapPin } from "@/map/page/protocol";
import { COLORS } from "@/theme/colors";

const VIEWPORT = { width: 390, height: 700 };
const CENTER_X = VIEWPORT.width / 2;
const CENTER_Y = VIEWPORT.height / 2;
const POSITION = { lat: 21.5, lng: 84 };
const CENTER_CAMERA: AppMessage = {
  type: "moveCamera",
  command: { kind: "center", position: POSITION, zoom: 14 },
};

const test = base.extend<{ host: MapPageHost }>({
  viewport: VIEWPORT,
  host: async ({ page }, provide) => {
    const host = await loadMapPage(page);
    await host.sendMessages({ type: "configure", configuration: MAP_CONFIGURATION });
    await provide(host);
  },
});

/** Each hotspot lies 1 km east of the previous one, starting at `POSITION`. */
function buildHotspot(
  index: number,
  ageBand: HotspotAgeBand = "under6h",
  isPersistent = false,
): MapHotspot {
  return [`h${index}`, POSITION.lat, POSITION.lng + index * 0.01, ageBand, isPersistent, "none"];
}

function buildHotspotsMessage(hotspots: MapHotspot[], chunkIndex = 0, chunkCount = 1): AppMessage {
  return { type: "setHotspots", chunkIndex, chunkCount, hotspots };
}

function buildPinMessage(pin: Partial<MapPin>): AppMessage {
  return {
    type: "setPin",
    pin: { reportType: "fire", position: POSITION, isEditable: true, ...pin },
  };
}

function getPinMoves(host: MapPageHost) {
  return host.receivedMessages.flatMap((message) =>
    message.type === "pinMoved" ? message.position : [],
  );
}

test("draws the basemap without a network request", async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  const host = await loadMapPage(page);

  await host.sendMessages({ type: "configure", configuration: MAP_CONFIGURATION });

  await expect(page.locator(".leaflet-tile-loaded").first()).toBeVisible();
  await expect(page.locator(".leaflet-hillshade-pane img")).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test("clusters the hotspots of all chunks when zoomed out", async ({ page, host }) => {
  await host.sendMessages(
    buildHotspotsMessage([buildHotspot(0), buildHotspot(1)], 0, 2),
    buildHotspotsMessage([buildHotspot(2)], 1, 2),
  );

  await expect(page.getByRole("button")).toHaveAccessibleName("Hotspots: 3");
});

test("replaces the hotspots with a new set", async ({ page, host }) => {
  await host.sendMessages(buildHotspotsMessage([buildHotspot(0), buildHotspot(1)]));

  await host.sendMessages(buildHotspotsMessage([buildHotspot(2)]));

  await expect(page.getByRole("button")).toHaveAccessibleName("Hotspot");
});

test("colours a cluster by its youngest hotspot that is not persistent", async ({ page, host }) => {
  await host.sendMessages(
    buildHotspotsMessage([
      buildHotspot(0, "older"),
      buildHotspot(1, "under24h"),
      buildHotspot(2, "under6h", true),
    ]),
  );

  await expect(
    page.getByRole("button").locator(`[fill="${COLORS.light.hotspotUnder24h}"]`),
  ).toBeVisible();
});

test("zooms in on a tapped cluster until it splits", async ({ page, host }) => {
  await host.sendMessages(buildHotspotsMessage([buildHotspot(0), buildHotspot(1)]));

  await page.getByRole("button", { name: "Hotspots: 2" }).click();

  await expect(page.getByRole("button", { name: "Hotspot", exact: true })).toHaveCount(2);
});

for (const { description, offsetPx, expected } of [
  {
    description: "on a hotspot",
    offsetPx: 0,
    expected: { type: "hotspotTapped", hotspotId: "h0" },
  },
  {
    description: "just beside a hotspot",
    offsetPx: 20,
    expected: { type: "hotspotTapped", hotspotId: "h0" },
  },
  { description: "far from a hotspot", offsetPx: 60, expected: { type: "mapTapped" } },
]) {
  test(`posts ${expected.type} for a tap ${description}`, async ({ page, host }) => {
    await host.sendMessages(buildHotspotsMessage([buildHotspot(0)]), CENTER_CAMERA);

    await page.mouse.click(CENTER_X + offsetPx, CENTER_Y);

    await expect
      .poll(() => host.receivedMessages)
      .toContainEqual(expect.objectContaining(expected));
  });
}

test("posts the id of a tapped fire report", async ({ page, host }) => {
  await host.sendMessages({
    type: "setFireReports",
    fireReports: [{ ...POSITION, id: "r1", isClosed: false }],
  });

  await page.getByRole("button", { name: "Field report" }).click();

  await expect
    .poll(() => host.receivedMessages)
    .toContainEqual({ type: "fireReportTapped", reportId: "r1" });
});

test("shows heat in place of clusters when zoomed out", async ({ page, host }) => {
  await host.sendMessages(buildHotspotsMessage([buildHotspot(0), buildHotspot(1)]));

  await host.sendMessages({ type: "setHeatVisible", isVisible: true });

  await expect(page.locator(".leaflet-heatmap-layer")).toBeVisible();
  await expect(page.getByRole("button")).toHaveCount(0);
});

test("posts where the pin was dropped, even if a new fix arrives during the drag", async ({
  page,
  host,
}) => {
  await host.sendMessages(buildPinMessage({}), CENTER_CAMERA);

  await page.mouse.move(CENTER_X, CENTER_Y - 30);
  await page.mouse.down();
  await page.mouse.move(CENTER_X + 100, CENTER_Y - 30, { steps: 4 });
  await host.sendMessages(buildPinMessage({}));
  await page.mouse.up();

  // 100 px are 0.0086° of longitude at zoom 14.
  await expect
    .poll(() => getPinMoves(host))
    .toEqual([{ lat: expect.closeTo(21.5, 3), lng: expect.closeTo(84.0086, 3) }]);
});

test("places a pin that has no position where the map is tapped", async ({ page, host }) => {
  await host.sendMessages(buildPinMessage({ position: null }), CENTER_CAMERA);

  await page.mouse.click(CENTER_X, CENTER_Y);

  await expect(page.getByRole("button", { name: "Report pin" })).toBeVisible();
  await expect
    .poll(() => getPinMoves(host))
    .toEqual([{ lat: expect.closeTo(21.5, 3), lng: expect.closeTo(84, 3) }]);
});

test("keeps a pin that is not editable in place", async ({ page, host }) => {
  await host.sendMessages(buildPinMessage({ isEditable: false }), CENTER_CAMERA);

  await page.mouse.click(50, 50);

  await expect.poll(() => host.receivedMessages.map(({ type }) => type)).toContain("mapTapped");
  expect(getPinMoves(host)).toEqual([]);
});

test("centres a position in the area that the insets leave free", async ({ page, host }) => {
  const insets = { top: 0, right: 0, bottom: 300, left: 0 };
  await host.sendMessages(buildHotspotsMessage([buildHotspot(0)]), CENTER_CAMERA);

  await host.sendMessages({ type: "configure", configuration: { ...MAP_CONFIGURATION, insets } });

  const box = (await page.getByRole("button").boundingBox())!;
  expect(box.y + box.height / 2).toBeCloseTo(200, -1);
});

test("shows a selection's labels as text, not as markup", async ({ page, host }) => {
  await host.sendMessages(
    CENTER_CAMERA,
    { type: "setUserPosition", position: { lat: 21.485, lng: 84, accuracyM: 10 } },
    {
      type: "setSelection",
      selection: {
        ...POSITION,
        ageBand: "under6h",
        distanceLabel: "<b>1.7</b> km",
        userLabel: "You",
      },
    },
  );

  await expect(page.getByText("<b>1.7</b> km")).toBeVisible();
});
