import { useQuery } from "@tanstack/react-query";

import type { Hotspot, SensorStatus } from "@/api/types";
import { MINUTE_MS } from "@/utils/duration";

import { api, callApi } from "../api/client";
import { useSession } from "../auth/sessionContext";

type HotspotQuery = { divisionId?: string } & ({ hours: number } | { from: string; to: string });

export interface HotspotSet {
  hotspots: Hotspot[];
  sensorStatuses: SensorStatus[];
}

/** Reads every page. Low-confidence detections are left out, as in the server's statistics. */
async function fetchHotspots(query: HotspotQuery, signal: AbortSignal): Promise<HotspotSet> {
  const hotspotsById = new Map<string, Hotspot>();
  let changeCursor: string | undefined;
  for (;;) {
    const page = await callApi(
      api.GET("/hotspots", { params: { query: { ...query, changeCursor } }, signal }),
    );
    if (page.isReset) hotspotsById.clear();
    for (const hotspot of page.items) {
      if (hotspot.confidence !== "low") hotspotsById.set(hotspot.id, hotspot);
    }
    if (!page.hasMore)
      return { hotspots: [...hotspotsById.values()], sensorStatuses: page.sensorStatuses };
    changeCursor = page.changeCursor;
  }
}

export function useHotspots(query: HotspotQuery, isEnabled = true) {
  const { scopeDivisionId } = useSession();
  const scopedQuery = { ...query, divisionId: scopeDivisionId ?? query.divisionId };
  return useQuery({
    queryKey: ["hotspots", scopedQuery],
    queryFn: ({ signal }) => fetchHotspots(scopedQuery, signal),
    enabled: isEnabled,
    staleTime: 5 * MINUTE_MS,
    refetchInterval: "hours" in query && MINUTE_MS,
  });
}

/** A source that is down must never read as "no fires". */
export function getHotspotNotice({ hotspots, sensorStatuses }: HotspotSet): string | undefined {
  const staleLabels = sensorStatuses
    .filter(({ state }) => state === "stale")
    .map(({ label }) => label);
  if (staleLabels.length > 0) return `${staleLabels.join(" and ")} data is out of date`;
  if (sensorStatuses.every(({ state }) => state === "not_configured"))
    return "No satellite source is set up";
  return hotspots.length === 0 ? "No hotspots in this period" : undefined;
}
