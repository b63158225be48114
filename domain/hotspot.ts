import { MAX_VERIFIED_HOTSPOT_COUNT } from "@/api/limits";
import type { Hotspot, Sensor } from "@/api/types";
import type { HotspotAgeBand, HotspotVerification, MapHotspot } from "@/map/layers/types";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/duration";

import { getDistanceM } from "./geodesy";
import { isAccuracyGood, type LocationFix, type ReportLocation } from "./location";

export const HOTSPOT_PERIODS_HOURS = [24, 48, 168] as const;
export const HOTSPOT_CACHE_HOURS = 168;
export const HOTSPOT_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

const TREND_DAY_COUNT = 7;
const VERIFICATION_RADIUS_M = 1000;
const PIXEL_SIZES_M: Record<Sensor, number> = { A: 1000, B: 375 };

export interface HotspotFilter {
  periodHours: (typeof HOTSPOT_PERIODS_HOURS)[number];
  sensor: Sensor | "both";
  includesLowConfidence: boolean;
}

export const DEFAULT_HOTSPOT_FILTER: HotspotFilter = {
  periodHours: 24,
  sensor: "both",
  includesLowConfidence: false,
};

export interface TrendDay {
  /** Days since 1970-01-01 in the state's time zone. */
  dayNumber: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
  count: number;
  /** The part of `count` that is probably industrial. */
  persistentCount: number;
}

export function getAgeBand(acquiredAt: string, now: number): HotspotAgeBand {
  const ageHours = (now - Date.parse(acquiredAt)) / HOUR_MS;
  if (ageHours < 6) return "under6h";
  if (ageHours < 24) return "under24h";
  return ageHours < 72 ? "under72h" : "older";
}

/** A `fetchedAt` in the future means that the phone's clock was set back. */
export function isRefreshDue(fetchedAt: number | undefined, now: number): boolean {
  return fetchedAt === undefined || Math.abs(now - fetchedAt) >= HOTSPOT_REFRESH_INTERVAL_MS;
}

export function isWithinPeriod(time: string, periodHours: number, periodEnd: number): boolean {
  return Date.parse(time) >= periodEnd - periodHours * HOUR_MS;
}

function matchesSource(hotspot: Hotspot, filter: HotspotFilter): boolean {
  return (
    (filter.sensor === "both" || filter.sensor === hotspot.sensor) &&
    (filter.includesLowConfidence || hotspot.confidence !== "low")
  );
}

/** The period ends at `fetchedAt`, so that an old cache never reads as "no fires". */
export function filterHotspots(
  hotspots: Hotspot[],
  filter: HotspotFilter,
  fetchedAt: number,
): Hotspot[] {
  return hotspots.filter(
    (hotspot) =>
      matchesSource(hotspot, filter) &&
      isWithinPeriod(hotspot.acquiredAt, filter.periodHours, fetchedAt),
  );
}

export function getDayNumber(time: number, utcOffsetMinutes: number): number {
  return Math.floor((time + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Daily counts, oldest first, for the seven days up to `fetchedAt`, whatever the filter's period. */
export function getTrend(
  hotspots: Hotspot[],
  filter: HotspotFilter,
  fetchedAt: number,
  utcOffsetMinutes: number,
): TrendDay[] {
  const firstDayNumber = getDayNumber(fetchedAt, utcOffsetMinutes) - (TREND_DAY_COUNT - 1);
  const days = Array.from({ length: TREND_DAY_COUNT }, (_, index) => {
    const dayNumber = firstDayNumber + index;
    const weekdayIndex = new Date(dayNumber * DAY_MS).getUTCDay();
    return { dayNumber, weekdayIndex, count: 0, persistentCount: 0 };
  });
  for (const hotspot of hotspots) {
    const day =
      days[getDayNumber(Date.parse(hotspot.acquiredAt), utcOffsetMinutes) - firstDayNumber];
    if (!day || !matchesSource(hotspot, filter)) continue;
    day.count += 1;
    if (hotspot.isPersistent) day.persistentCount += 1;
  }
  return days;
}

/** The ids that one ground check covers: `hotspot` and the shown hotspots within 1 km of it. */
export function getCoveredHotspotIds(hotspot: Hotspot, shownHotspots: Hotspot[]): string[] {
  const nearbyIds = shownHotspots
    .filter(
      (other) => other.id !== hotspot.id && getDistanceM(hotspot, other) <= VERIFICATION_RADIUS_M,
    )
    .map(({ id }) => id);
  return [hotspot.id, ...nearbyIds].slice(0, MAX_VERIFIED_HOTSPOT_COUNT);
}

export function createHotspotLocation(
  hotspot: Hotspot,
  shownHotspots: Hotspot[],
  fix: LocationFix | null,
): ReportLocation {
  const accuracyM = PIXEL_SIZES_M[hotspot.sensor];
  return {
    lat: hotspot.lat,
    lng: hotspot.lng,
    accuracyM,
    lowAccuracy: !isAccuracyGood(accuracyM),
    locationEdited: true,
    locationMocked: fix?.isMocked ?? false,
    originalLat: fix?.lat,
    originalLng: fix?.lng,
    hotspotId: hotspot.id,
    nearbyHotspotIds: getCoveredHotspotIds(hotspot, shownHotspots),
  };
}

/** A guard who has walked to a hotspot and uses the phone's own fix there still confirms it. */
export function keepHotspotLink(
  previous: ReportLocation,
  location: ReportLocation,
): ReportLocation {
  const { hotspotId, nearbyHotspotIds } = previous;
  const isAtHotspot = getDistanceM(previous, location) <= VERIFICATION_RADIUS_M;
  return isAtHotspot ? { ...location, hotspotId, nearbyHotspotIds } : location;
}

function getVerification({ verificationOutcome }: Hotspot): HotspotVerification {
  if (!verificationOutcome) return "none";
  return verificationOutcome === "fire_confirmed" ? "confirmed" : "dismissed";
}

export function toMapHotspot(hotspot: Hotspot, now: number): MapHotspot {
  const { id, lat, lng, acquiredAt, isPersistent } = hotspot;
  return [id, lat, lng, getAgeBand(acquiredAt, now), isPersistent, getVerification(hotspot)];
}
