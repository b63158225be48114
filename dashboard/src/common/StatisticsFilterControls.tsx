import { MAX_STATISTICS_DAY_COUNT } from "./dateRange";
import { DateRangeSelect } from "./DateRangeSelect";
import { DivisionFilter } from "./DivisionFilter";
import type { StatisticsFilters } from "./useStatisticsFilters";

export function StatisticsFilterControls({ range, filter, updateFilters }: StatisticsFilters) {
  return (
    <>
      <DivisionFilter
        value={filter.divisionId}
        onChange={(divisionId) => updateFilters({ divisionId })}
      />
      <DateRangeSelect
        value={range}
        maxDayCount={MAX_STATISTICS_DAY_COUNT}
        onChange={updateFilters}
      />
    </>
  );
}
