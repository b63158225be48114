import { z } from "zod";

import { SECOND_MS } from "@/utils/duration";

import type { Position } from "./geodesy";

export const GOOD_ACCURACY_M = 50;
export const FIX_TIMEOUT_SECONDS = 60;
export const MAX_FIX_AGE_MS = 30 * SECOND_MS;

/** The accuracy that lights each segment of the quality meter. */
export const ACCURACY_LEVELS_M = [Infinity, 100, GOOD_ACCURACY_M, 20, 5];

export interface LocationFix extends Position {
  /** Null when unknown. */
  accuracyM: number | null;
  timestamp: number;
  isMocked: boolean;
}

export const reportLocationSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().optional(),
  lowAccuracy: z.boolean(),
  locationEdited: z.boolean(),
  locationMocked: z.boolean(),
  originalLat: z.number().optional(),
  originalLng: z.number().optional(),
  hotspotId: z.string().optional(),
  nearbyHotspotIds: z.array(z.string()).optional(),
});

export type ReportLocation = z.infer<typeof reportLocationSchema>;

/** Native code forwards zero and negative accuracies, which mean unknown. */
export function normalizeFix(fix: LocationFix): LocationFix {
  return fix.accuracyM !== null && fix.accuracyM > 0 ? fix : { ...fix, accuracyM: null };
}

/**
 * A watch can start with a cached fix from another place. A fix can also carry satellite time while
 * the phone's clock is wrong, so one that closely follows `previousFix` counts as live too.
 */
export function isFixFresh(
  fix: LocationFix,
  previousFix: LocationFix | null,
  now: number,
): boolean {
  if (Math.abs(now - fix.timestamp) <= MAX_FIX_AGE_MS) return true;
  const intervalMs = previousFix ? fix.timestamp - previousFix.timestamp : 0;
  return intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS;
}

export function isAccuracyGood(accuracyM: number | null | undefined): boolean {
  return (accuracyM ?? Infinity) <= GOOD_ACCURACY_M;
}

export function createFixLocation({ lat, lng, accuracyM, isMocked }: LocationFix): ReportLocation {
  return {
    lat,
    lng,
    accuracyM: accuracyM ?? undefined,
    lowAccuracy: !isAccuracyGood(accuracyM),
    locationEdited: false,
    locationMocked: isMocked,
  };
}

/** Moves the pin and keeps the original fix. A null `location` is a pin set by hand. */
export function moveLocation(
  location: ReportLocation | null,
  { lat, lng }: Position,
): ReportLocation {
  if (!location)
    return { lat, lng, lowAccuracy: true, locationEdited: true, locationMocked: false };
  if (location.locationEdited) return { ...location, lat, lng };
  return {
    ...location,
    lat,
    lng,
    locationEdited: true,
    originalLat: location.lat,
    originalLng: location.lng,
  };
}
