import { Group } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";

import type { OverviewStatistics } from "@/api/types";
import { MINUTE_MS } from "@/utils/duration";
import { formatNumber } from "@/utils/formatNumber";

import { api, callApi } from "../api/client";
import { buildReportCountsQuery } from "../api/queries";
import { formatCount, formatDuration, formatRupeesCompact } from "../common/format";
import { REPORT_TYPE_ICONS, SatelliteIcon, STATUS_ICONS } from "../common/icons";
import { LoadFailure } from "../common/LoadFailure";
import { Panel } from "../common/Panel";
import { useNow } from "../common/useNow";
import type { StatisticsFilters } from "../common/useStatisticsFilters";
import { buildFilterPath } from "../common/useUrlFilters";
import { StatCard } from "./StatCard";

const REPORT_CARDS = [
  { type: "fire", label: "Fire reports" },
  { type: "wildlife", label: "Wildlife reports" },
  { type: "seizure", label: "Seizures" },
] as const;

function getFigures(
  statistics: OverviewStatistics,
  activeFireCount: number | undefined,
  isSingleDay: boolean,
  now: number,
) {
  const { hotspotCount, previousHotspotCount, oldestSubmittedAt } = statistics;
  return {
    hotspots: {
      count: hotspotCount,
      caption: `${formatNumber(previousHotspotCount)} the ${isSingleDay ? "day" : "period"} before`,
    },
    fire: {
      count: statistics.fireReportCount,
      caption:
        activeFireCount === undefined ? "" : `${formatCount(activeFireCount, "fire")} active now`,
    },
    wildlife: {
      count: statistics.wildlifeReportCount,
      caption: `${formatNumber(statistics.conflictReportCount)} with conflict`,
    },
    seizure: {
      count: statistics.seizureReportCount,
      caption: `${formatRupeesCompact(statistics.seizureValueInr)} estimated value`,
    },
    submitted: {
      count: statistics.submittedCount,
      caption: oldestSubmittedAt
        ? `Oldest waiting ${formatDuration(now - Date.parse(oldestSubmittedAt))}`
        : "Nothing is waiting",
    },
  };
}

export function OverviewCounts({ range, filter }: Pick<StatisticsFilters, "range" | "filter">) {
  const now = useNow();
  const query = useQuery({
    queryKey: ["statistics", "overview", filter],
    queryFn: () => callApi(api.GET("/statistics/overview", { params: { query: filter } })),
    refetchInterval: MINUTE_MS,
  });
  // Not the period's own count: a fire reported before midnight is still burning after it.
  const activeFireCount = useQuery(buildReportCountsQuery(filter.divisionId)).data?.activeFireCount;
  if (query.isLoadingError)
    return (
      <Panel>
        <LoadFailure query={query} />
      </Panel>
    );

  const figures =
    query.data && getFigures(query.data, activeFireCount, range.from === range.to, now);
  const { divisionId } = filter;
  return (
    <Group align="stretch">
      <StatCard
        label="Hotspots"
        icon={SatelliteIcon}
        tone="fire"
        to={buildFilterPath("/fires", { ...range, divisionId })}
        figure={figures?.hotspots}
      />
      {REPORT_CARDS.map(({ type, label }) => (
        <StatCard
          key={type}
          label={label}
          icon={REPORT_TYPE_ICONS[type]}
          tone={type}
          to={buildFilterPath("/reports", { type, ...range, divisionId })}
          figure={figures?.[type]}
        />
      ))}
      <StatCard
        label="To review"
        icon={STATUS_ICONS.submitted}
        tone="info"
        to={buildFilterPath("/reports", { status: "submitted", divisionId })}
        figure={figures?.submitted}
      />
    </Group>
  );
}
