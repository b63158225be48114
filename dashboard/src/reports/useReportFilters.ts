import { z } from "zod";

import { reportStatusValues, reportTypeValues } from "@/api/types";

import { useSession } from "../auth/sessionContext";
import { parseDateRange, toPeriod } from "../common/dateRange";
import { divisionIdSchema, searchTextSchema, useUrlFilters } from "../common/useUrlFilters";

/** Drafts never leave the phone. */
export const STORED_STATUSES = reportStatusValues.filter((status) => status !== "draft");

const FILTER_SHAPE = {
  q: searchTextSchema,
  type: z.enum(reportTypeValues),
  status: z.enum(STORED_STATUSES),
  divisionId: divisionIdSchema,
  from: z.iso.date(),
  to: z.iso.date(),
};

export type ReportFilters = ReturnType<typeof useReportFilters>;

export function useReportFilters() {
  const { timeZone } = useSession().config;
  const urlFilters = useUrlFilters(FILTER_SHAPE);
  const { from, to, ...otherFilters } = urlFilters.filters;
  const range = parseDateRange({ from, to });
  return {
    ...urlFilters,
    range,
    apiFilter: { ...otherFilters, ...(range && toPeriod(range, timeZone)) },
  };
}
