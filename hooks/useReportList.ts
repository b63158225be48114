import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useUserServices } from "@/context/SignedInContext";
import type { ReportFilter } from "@/services/reports.service";

import { useIsScreenVisible } from "./useConnectivity";

/** Reports from the server, page by page. A hidden screen fetches nothing. */
export function useReportList(filter: ReportFilter, refetchInterval?: number) {
  const { reports } = useUserServices();
  const subscribed = useIsScreenVisible();
  const query = useInfiniteQuery({ ...reports.getListQuery(filter), subscribed, refetchInterval });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}

export type ReportListQuery = ReturnType<typeof useReportList>["query"];
