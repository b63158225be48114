/** Queries that several pages share. */
import { keepPreviousData, queryOptions } from "@tanstack/react-query";

import { MINUTE_MS, SECOND_MS } from "@/utils/duration";

import { api, callApi } from "./client";

export interface StatisticsFilter {
  from: string;
  to: string;
  divisionId?: string;
}

/** Options of an infinite query over a list that returns `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor?: string }>(page: Page) => page.nextCursor,
  placeholderData: keepPreviousData,
};

export const configQuery = queryOptions({
  queryKey: ["config"],
  queryFn: () => callApi(api.GET("/config")),
  staleTime: "static",
});

export const divisionsQuery = queryOptions({
  queryKey: ["divisions"],
  queryFn: async () => (await callApi(api.GET("/divisions"))).items,
  staleTime: MINUTE_MS,
});

export const boundariesQuery = queryOptions({
  queryKey: ["boundaries"],
  queryFn: () => callApi(api.GET("/boundaries")),
  staleTime: 10 * MINUTE_MS,
});

/** Counts of the present state, whatever the period on screen. */
export function buildReportCountsQuery(divisionId?: string) {
  return queryOptions({
    queryKey: ["statistics", "reportCounts", divisionId],
    queryFn: () => callApi(api.GET("/report-counts", { params: { query: { divisionId } } })),
    refetchInterval: 30 * SECOND_MS,
  });
}
