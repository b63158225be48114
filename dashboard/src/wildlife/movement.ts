import type { Sighting } from "@/api/types";
import { getDistanceM } from "@/domain/geodesy";
import { DAY_MS } from "@/utils/duration";

export const MAX_STEP_KM = 15;
export const MAX_STEP_DAY_COUNT = 5;

export type Step = [from: Sighting, to: Sighting];

/**
 * Pairs each sighting with the latest earlier one of its species that is close in place and time.
 * Joining all sightings in time order would draw lines between herds in different districts.
 * `sightings` must be sorted oldest first.
 */
export function findSteps(sightings: Sighting[]): Step[] {
  return sightings.flatMap((to, index): Step[] => {
    const from = sightings
      .slice(0, index)
      .findLast(
        (earlier) =>
          earlier.species === to.species && getDistanceM(earlier, to) <= MAX_STEP_KM * 1000,
      );
    if (!from) return [];
    const elapsedMs = Date.parse(to.capturedAt) - Date.parse(from.capturedAt);
    return elapsedMs <= MAX_STEP_DAY_COUNT * DAY_MS ? [[from, to]] : [];
  });
}
