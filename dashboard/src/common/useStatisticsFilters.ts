import { z } from "zod";

import type { StatisticsFilter } from "../api/queries";
import { useSession } from "../auth/sessionContext";
import {
  getRangeEndingOn,
  getToday,
  MAX_STATISTICS_DAY_COUNT,
  parseDateRange,
  toPeriod,
} from "./dateRange";
import { useNow } from "./useNow";
import { divisionIdSchema, useUrlFilters } from "./useUrlFilters";

const FILTER_SHAPE = { from: z.iso.date(), to: z.iso.date(), divisionId: divisionIdSchema };

export type StatisticsFilters = ReturnType<typeof useStatisticsFilters>;

/** The URL's period and division. A period over a year is cut to its last year. */
export function useStatisticsFilters(defaultDayCount: number) {
  const { timeZone } = useSession().config;
  const today = getToday(timeZone, useNow());
  const { filters, updateFilters } = useUrlFilters(FILTER_SHAPE);

  const chosenRange = parseDateRange(filters) ?? getRangeEndingOn(today, defaultDayCount);
  const longestRange = getRangeEndingOn(chosenRange.to, MAX_STATISTICS_DAY_COUNT);
  const range = chosenRange.from < longestRange.from ? longestRange : chosenRange;
  const filter: StatisticsFilter = { ...toPeriod(range, timeZone), divisionId: filters.divisionId };
  return { range, filter, updateFilters };
}
