import { queryOptions } from "@tanstack/react-query";

import type { Tagged } from "@/api/client";
import type { Boundaries, Wind } from "@/api/types";
import type { Position } from "@/domain/geodesy";
import { HOTSPOT_CACHE_HOURS, HOTSPOT_REFRESH_INTERVAL_MS } from "@/domain/hotspot";
import { MINUTE_MS } from "@/utils/duration";

import type { ApiService } from "./api.service";

// The outlines come in one reply, which can take longer than the usual timeout on 2G.
const BOUNDARIES_TIMEOUT_MS = MINUTE_MS;

/** What the maps and the Fire form read from the server, other than hotspots. */
export function createMapDataService(api: ApiService) {
  const boundariesQuery = queryOptions({
    queryKey: ["boundaries"],
    queryFn({ client: queryClient, queryKey }): Promise<Tagged<Boundaries>> {
      const cached = queryClient.getQueryData<Tagged<Boundaries>>(queryKey);
      const params = { header: { "If-None-Match": cached?.etag } };
      return api.callConditionally((client) => client.GET("/boundaries", { params }), cached, {
        timeoutMs: BOUNDARIES_TIMEOUT_MS,
      });
    },
    staleTime: HOTSPOT_REFRESH_INTERVAL_MS,
  });

  const fireReportsQuery = queryOptions({
    queryKey: ["reports", "fires"],
    queryFn: () =>
      api.call((client) =>
        client.GET("/fire-reports", { params: { query: { hours: HOTSPOT_CACHE_HOURS } } }),
      ),
    staleTime: HOTSPOT_REFRESH_INTERVAL_MS,
    refetchInterval: HOTSPOT_REFRESH_INTERVAL_MS,
  });

  /** Resolves to undefined when there is no reading, since the form goes on without one. */
  function fetchWind({ lat, lng }: Position, signal: AbortSignal): Promise<Wind | undefined> {
    return api
      .call((client) => client.GET("/wind", { params: { query: { lat, lng } } }), { signal })
      .catch(() => undefined);
  }

  return { boundariesQuery, fireReportsQuery, fetchWind };
}
