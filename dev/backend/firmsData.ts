/**
 * Generates NASA FIRMS files for a fire season. Each overpass has its own random seed, so a later
 * call returns the same past detections plus those of the overpasses since.
 */
import { en, Faker } from "@faker-js/faker";

import type { MapPosition } from "@/map/layers/types";

import { DAY_MS, MINUTE_MS } from "../../utils/duration";
import {
  INDUSTRIAL_SITES,
  pickForestPosition,
  pickPositionNear,
  SAMBALPUR_OUTSKIRTS,
} from "./places";

const FIRE_DAY_COUNT = 7;
const INDUSTRIAL_DAY_COUNT = 60;
const DETECTIONS_PER_FIRE = 4;
/** Fire activity over a repeating week; the mean is 1. */
const DAILY_FACTORS = [0.65, 0.85, 0.6, 1.05, 1.25, 1.15, 1.45];

const MODIS_COLUMNS = { brightness: "brightness", background: "bright_t31", version: "6.1NRT" };
const VIIRS_COLUMNS = { brightness: "bright_ti4", background: "bright_ti5", version: "2.0NRT" };

/** Overpass times are UTC. No gap reaches 6 hours, so every age band always has hotspots. */
export const FIRMS_SOURCES = [
  {
    fileName: "MODIS_C6_1_South_Asia_7d.csv",
    sensor: "A",
    columns: MODIS_COLUMNS,
    overpasses: [
      { satellite: "T", time: "0320", share: 0.06 },
      { satellite: "A", time: "0820", share: 0.1 },
      { satellite: "T", time: "1500", share: 0.09 },
    ],
  },
  {
    fileName: "J1_VIIRS_C2_South_Asia_7d.csv",
    sensor: "B",
    columns: VIIRS_COLUMNS,
    overpasses: [
      { satellite: "N20", time: "0730", share: 0.25 },
      { satellite: "N20", time: "1900", share: 0.13 },
    ],
  },
  {
    fileName: "J2_VIIRS_C2_South_Asia_7d.csv",
    sensor: "B",
    columns: VIIRS_COLUMNS,
    overpasses: [
      { satellite: "N21", time: "0925", share: 0.25 },
      { satellite: "N21", time: "2130", share: 0.12 },
    ],
  },
] as const;

export type FirmsSource = (typeof FIRMS_SOURCES)[number];
type Overpass = FirmsSource["overpasses"][number];

const random = new Faker({ locale: en });

function pickConfidence(source: FirmsSource): string {
  const { word, percent } = random.helpers.weightedArrayElement([
    { weight: 15, value: { word: "low", percent: { min: 5, max: 29 } } },
    { weight: 75, value: { word: "nominal", percent: { min: 30, max: 79 } } },
    { weight: 10, value: { word: "high", percent: { min: 80, max: 100 } } },
  ]);
  return source.sensor === "A" ? String(random.number.int(percent)) : word;
}

function buildRow(source: FirmsSource, overpass: Overpass, date: string, position: MapPosition) {
  const pickNumber = (min: number, max: number) =>
    random.number.float({ min, max, fractionDigits: 1 });
  const pixelSizeKm = source.sensor === "A" ? 1.1 : 0.39;
  return [
    ...[position.lat, position.lng, pickNumber(305, 365), pixelSizeKm, pixelSizeKm],
    ...[date, overpass.time, overpass.satellite, pickConfidence(source), source.columns.version],
    ...[pickNumber(285, 305), pickNumber(0.6, 28), overpass.time < "1200" ? "D" : "N"],
  ].join(",");
}

/** The first fire of each day is within walking distance of the test logins. */
function pickFires(epochDay: number, detectionCount: number): MapPosition[] {
  random.seed(epochDay);
  return Array.from({ length: Math.ceil(detectionCount / DETECTIONS_PER_FIRE) }, (_, index) =>
    index === 0 ? pickPositionNear(random, SAMBALPUR_OUTSKIRTS, 0.04) : pickForestPosition(random),
  );
}

function buildOverpassRows(
  source: FirmsSource,
  overpass: Overpass,
  epochDay: number,
  dailyCount: number,
) {
  const fires = pickFires(epochDay, dailyCount);
  random.seed([epochDay, Number(overpass.time)]);
  const date = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
  const buildRowNear = (center: MapPosition, spreadDegrees: number) =>
    buildRow(source, overpass, date, pickPositionNear(random, center, spreadDegrees));

  const industrialRows = INDUSTRIAL_SITES.filter(() => random.datatype.boolean(0.2)).map((site) =>
    buildRowNear(site, 0.0015),
  );
  const fireRows = Array.from({ length: Math.round(dailyCount * overpass.share) }, () =>
    buildRowNear(random.helpers.arrayElement(fires), 0.012),
  );
  return [...industrialRows, ...fireRows];
}

/** The sources together hold about `hotspotCount` forest detections in the 7 days before `now`. */
export function buildFirmsCsv(source: FirmsSource, hotspotCount: number, now = Date.now()): string {
  const { brightness, background } = source.columns;
  let rows = [
    `latitude,longitude,${brightness},scan,track,acq_date,acq_time,satellite,confidence,version,${background},frp,daynight`,
  ];
  const today = Math.floor(now / DAY_MS);
  for (let epochDay = today - INDUSTRIAL_DAY_COUNT; epochDay <= today; epochDay++) {
    const dailyFactor = DAILY_FACTORS[epochDay % DAILY_FACTORS.length] ?? 1;
    for (const overpass of source.overpasses) {
      const minuteOfDay = Number(overpass.time.slice(0, 2)) * 60 + Number(overpass.time.slice(2));
      const ageMs = now - epochDay * DAY_MS - minuteOfDay * MINUTE_MS;
      if (ageMs < 0) continue;
      const dailyCount =
        ageMs < FIRE_DAY_COUNT * DAY_MS ? (hotspotCount / FIRE_DAY_COUNT) * dailyFactor : 0;
      rows = rows.concat(buildOverpassRows(source, overpass, epochDay, dailyCount));
    }
  }
  return `${rows.join("\n")}\n`;
}
