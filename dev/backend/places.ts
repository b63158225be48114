/** Approximate real places in Odisha, around which the generated data lies. */
import type { Faker } from "@faker-js/faker";

import type { MapPosition } from "@/map/layers/types";

export const SAMBALPUR_OUTSKIRTS: MapPosition = { lat: 21.51, lng: 84.0 };
export const SAMBALPUR_FOREST = { lat: 21.38, lng: 84.25, spreadDegrees: 0.22, weight: 3 };

const FORESTS = [
  SAMBALPUR_FOREST,
  { lat: 21.85, lng: 86.35, spreadDegrees: 0.3, weight: 4 }, // Similipal
  { lat: 20.15, lng: 84.05, spreadDegrees: 0.55, weight: 6 }, // Kandhamal
  { lat: 19.4, lng: 83.7, spreadDegrees: 0.35, weight: 3 }, // Rayagada
  { lat: 18.75, lng: 82.55, spreadDegrees: 0.25, weight: 2 }, // Koraput
  { lat: 18.25, lng: 82.0, spreadDegrees: 0.2, weight: 2 }, // Malkangiri
  { lat: 19.75, lng: 83.1, spreadDegrees: 0.3, weight: 2 }, // Karlapat
  { lat: 20.6, lng: 84.85, spreadDegrees: 0.3, weight: 2 }, // Satkosia
  { lat: 21.75, lng: 85.15, spreadDegrees: 0.3, weight: 3 }, // Bonai
  { lat: 20.85, lng: 82.95, spreadDegrees: 0.2, weight: 1 }, // Gandhamardan
];

/** Steel and aluminium plants: Angul, Rourkela, Jharsuguda, Kalinganagar and Rengali. */
export const INDUSTRIAL_SITES: MapPosition[] = [
  { lat: 20.885, lng: 84.99 },
  { lat: 22.21, lng: 84.865 },
  { lat: 21.79, lng: 84.04 },
  { lat: 20.965, lng: 86.01 },
  { lat: 21.66, lng: 84.06 },
];

/** Returns a position within `spreadDegrees` of `center` on each axis, most often close to it. */
export function pickPositionNear(
  random: Faker,
  center: MapPosition,
  spreadDegrees: number,
): MapPosition {
  const addOffset = (degrees: number) =>
    Number((degrees + (random.number.float() - random.number.float()) * spreadDegrees).toFixed(5));
  return { lat: addOffset(center.lat), lng: addOffset(center.lng) };
}

export function pickForestPosition(random: Faker): MapPosition {
  const forest = random.helpers.weightedArrayElement(
    FORESTS.map((value) => ({ value, weight: value.weight })),
  );
  return pickPositionNear(random, forest, forest.spreadDegrees);
}
