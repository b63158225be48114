import { useQuery } from "@tanstack/react-query";

import { useUserServices } from "@/context/SignedInContext";
import { SECOND_MS } from "@/utils/duration";

import { useIsScreenVisible } from "./useConnectivity";

/** Urgent reports arrive through alerts; this interval picks up the others. */
export const REVIEW_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export function useReportCounts(divisionId?: string) {
  const { reports } = useUserServices();
  const subscribed = useIsScreenVisible();
  return useQuery({
    ...reports.getCountsQuery(divisionId),
    subscribed,
    refetchInterval: REVIEW_REFETCH_INTERVAL_MS,
  });
}
