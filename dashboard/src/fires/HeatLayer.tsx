import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { createHeatLayer, type HeatPoint } from "@/map/layers/heatLayer";

import { api, callApi } from "../api/client";
import type { StatisticsFilter } from "../api/queries";
import { MapStatus } from "../map/MapStatus";
import { useLeafletLayer } from "../map/mapViewContext";

async function fetchHeatPoints(filter: StatisticsFilter): Promise<HeatPoint[]> {
  const { items } = await callApi(
    api.GET("/statistics/hotspot-heat", { params: { query: filter } }),
  );
  return items
    .filter((cell) => cell.hotspotCount > cell.persistentCount)
    .map((cell) => [cell.lat, cell.lng, cell.hotspotCount - cell.persistentCount]);
}

export function HeatLayer({ filter }: { filter: StatisticsFilter }) {
  const query = useQuery({
    queryKey: ["statistics", "heat", filter],
    queryFn: () => fetchHeatPoints(filter),
  });
  const points = query.data;
  useLeafletLayer(useMemo(() => createHeatLayer(points ?? []), [points]));
  return (
    <MapStatus
      query={query}
      subject="hotspots"
      message={points?.length === 0 && "No forest hotspots are recorded for this period"}
    />
  );
}
