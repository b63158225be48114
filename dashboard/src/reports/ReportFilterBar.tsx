import { Group } from "@mantine/core";

import { reportTypeValues } from "@/api/types";

import { DateRangeSelect } from "../common/DateRangeSelect";
import { DivisionFilter } from "../common/DivisionFilter";
import { FilterSelect } from "../common/FilterSelect";
import { SearchInput } from "../common/SearchInput";
import { t } from "../i18n";
import { STORED_STATUSES, type ReportFilters } from "./useReportFilters";

const TYPE_OPTIONS = reportTypeValues.map((value) => ({ value, label: t(`reportType.${value}`) }));
const STATUS_OPTIONS = STORED_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));

export function ReportFilterBar({ filters, range, updateFilters }: ReportFilters) {
  return (
    <Group role="search" gap={8}>
      <SearchInput
        label="Search fields and comments"
        value={filters.q}
        onChange={(q) => updateFilters({ q })}
      />
      <FilterSelect
        label="Type"
        anyLabel="All types"
        w={130}
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => updateFilters({ type })}
      />
      <FilterSelect
        label="Status"
        anyLabel="Any status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => updateFilters({ status })}
      />
      <DivisionFilter
        value={filters.divisionId}
        onChange={(divisionId) => updateFilters({ divisionId })}
      />
      <DateRangeSelect value={range} onChange={updateFilters} />
    </Group>
  );
}
