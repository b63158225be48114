import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useUserServices } from "@/context/SignedInContext";
import {
  DEFAULT_HOTSPOT_FILTER,
  filterHotspots,
  getTrend,
  type HotspotFilter,
  isWithinPeriod,
  toMapHotspot,
} from "@/domain/hotspot";
import type { HotspotsState } from "@/services/hotspots.service";
import { MINUTE_MS } from "@/utils/duration";

import { useIsScreenVisible } from "./useConnectivity";

// Recolouring sends every hotspot to the page again.
const RECOLOR_INTERVAL_MS = 5 * MINUTE_MS;

export interface MapOptions extends HotspotFilter {
  showsHeat: boolean;
  showsFieldReports: boolean;
}

export const DEFAULT_MAP_OPTIONS: MapOptions = {
  ...DEFAULT_HOTSPOT_FILTER,
  showsHeat: false,
  showsFieldReports: true,
};

export function useShownHotspots(
  { hotspots, feed }: HotspotsState,
  options: MapOptions,
  now: number,
) {
  const { periodHours, sensor, includesLowConfidence } = options;
  const { fetchedAt = 0, utcOffsetMinutes } = feed;
  const recolorTime = now - (now % RECOLOR_INTERVAL_MS);

  const { shownHotspots, trend } = useMemo(() => {
    const filter = { periodHours, sensor, includesLowConfidence };
    return {
      shownHotspots: fetchedAt === 0 ? [] : filterHotspots(hotspots, filter, fetchedAt),
      trend: getTrend(hotspots, filter, fetchedAt, utcOffsetMinutes),
    };
  }, [hotspots, periodHours, sensor, includesLowConfidence, fetchedAt, utcOffsetMinutes]);

  const markers = useMemo(
    () => shownHotspots.map((hotspot) => toMapHotspot(hotspot, recolorTime)),
    [shownHotspots, recolorTime],
  );
  return { shownHotspots, markers, trend };
}

/** A marker's id is its index, because a report outside the user's scope comes without an id. */
export function useShownFireReports({ periodHours, showsFieldReports }: MapOptions) {
  const { fireReportsQuery } = useUserServices().mapData;
  const subscribed = useIsScreenVisible();
  const { data, dataUpdatedAt } = useQuery({ ...fireReportsQuery, subscribed });

  return useMemo(
    () =>
      (showsFieldReports && data ? data.items : [])
        .filter(({ capturedAt }) => isWithinPeriod(capturedAt, periodHours, dataUpdatedAt))
        .map((report, index) => ({
          id: String(index),
          lat: report.lat,
          lng: report.lng,
          isClosed: report.status === "closed",
          report,
        })),
    [data, dataUpdatedAt, periodHours, showsFieldReports],
  );
}
