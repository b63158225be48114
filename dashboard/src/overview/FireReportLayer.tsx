import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { MINUTE_MS } from "@/utils/duration";

import { api, callApi } from "../api/client";
import { useMapView } from "../map/mapViewContext";

export function FireReportLayer({ hours }: { hours: number }) {
  const { setFireReports } = useMapView();
  const { data: fireReports } = useQuery({
    queryKey: ["statistics", "fireReports", hours],
    queryFn: async () =>
      (await callApi(api.GET("/fire-reports", { params: { query: { hours } } }))).items,
    refetchInterval: MINUTE_MS,
  });

  useEffect(() => {
    // A report outside the user's scope has no id.
    const reportsInScope = fireReports?.flatMap(({ id, lat, lng, status }) =>
      id ? { id, lat, lng, isClosed: status === "closed" } : [],
    );
    setFireReports(reportsInScope ?? []);
  }, [setFireReports, fireReports]);

  return null;
}
