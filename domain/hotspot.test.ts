import { HOUR_MS } from "@/utils/duration";

import {
  createHotspotLocation,
  DEFAULT_HOTSPOT_FILTER,
  getAgeBand,
  getCoveredHotspotIds,
  getTrend,
  keepHotspotLink,
} from "./hotspot";

const NOW = Date.parse("2027-03-09T14:20+05:30");
const HOTSPOT = {
  id: "1",
  sensor: "B",
  lat: 21.5,
  lng: 84,
  confidence: "nominal",
  isPersistent: false,
};

test.each([
  [5.9, "under6h"],
  [6, "under24h"],
  [24, "under72h"],
  [72, "older"],
])("a hotspot of %d hours is %s", (ageHours, expected) => {
  expect(getAgeBand(new Date(NOW - ageHours * HOUR_MS).toISOString(), NOW)).toBe(expected);
});

test("splits the trend's days at midnight in the state's time zone", () => {
  const hotspots = [
    { ...HOTSPOT, acquiredAt: "2027-03-08T18:29:00Z" },
    { ...HOTSPOT, acquiredAt: "2027-03-08T18:31:00Z", isPersistent: true },
  ];

  expect(getTrend(hotspots, DEFAULT_HOTSPOT_FILTER, NOW, 330).slice(-2)).toMatchObject([
    { weekdayIndex: 1, count: 1, persistentCount: 0 },
    { weekdayIndex: 2, count: 1, persistentCount: 1 },
  ]);
});

test.each([
  [21.505, "1"],
  [21.6, undefined],
])("a fix at latitude %d links to hotspot %s", (lat, expectedId) => {
  const previous = createHotspotLocation(HOTSPOT, [], null);

  expect(keepHotspotLink(previous, { lat, lng: 84 }).hotspotId).toBe(expectedId);
});

test("a ground check covers the shown hotspots within 1 km", () => {
  const shownHotspots = [
    HOTSPOT,
    { ...HOTSPOT, id: "2", lat: 21.5089 },
    { ...HOTSPOT, id: "3", lat: 21.5091 },
  ];

  expect(getCoveredHotspotIds(HOTSPOT, shownHotspots)).toEqual(["1", "2"]);
});

test("a report from a hotspot has the sensor's pixel size and the phone's fix as its original", () => {
  expect(createHotspotLocation(HOTSPOT, [], { lat: 21.4, lng: 83.9 })).toMatchObject({
    lat: 21.5,
    accuracyM: 375,
    locationEdited: true,
    originalLat: 21.4,
    hotspotId: "1",
  });
});
