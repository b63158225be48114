import type { Hotspot, VerificationOutcome } from "@/api/types";

import type { OutboxItem } from "./outbox";

function getOutcomeEntries(item: OutboxItem): [string, VerificationOutcome][] {
  if (item.kind === "verification") return item.hotspotIds.map((id) => [id, item.outcome]);
  if (item.kind === "comment") return [];
  return (item.record.nearbyHotspotIds ?? []).map((id) => [id, "fire_confirmed"]);
}

/** Shows the user's own ground checks until a refresh after `fetchedAt` brings them back. */
export function applyLocalOutcomes(
  hotspots: Hotspot[],
  items: OutboxItem[],
  fetchedAt: number,
): Hotspot[] {
  const outcomes = new Map(
    items
      .filter(({ syncedAt = Infinity }) => syncedAt >= fetchedAt)
      .sort((first, second) => first.sequence - second.sequence)
      .flatMap(getOutcomeEntries),
  );
  if (outcomes.size === 0) return hotspots;
  return hotspots.map((hotspot) => {
    const verificationOutcome = outcomes.get(hotspot.id);
    return verificationOutcome ? { ...hotspot, verificationOutcome } : hotspot;
  });
}
