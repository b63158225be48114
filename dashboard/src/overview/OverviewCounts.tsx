import { Group } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";

import type { OverviewStatistics } from "@/api/types";
import { MINUTE_MS } from "@/utils/duration";
import { formatNumber } from "@/utils/formatNumber";

import { api, callApi } from "../api/client";
import { formatDuration, formatRupeesCompact } from "../common/format";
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

function formatChange(change: number, isSingleDay: boolean): string {
  const baseline = isSingleDay ? "the day before" : "last period";
  if (change === 0) return `Same as ${baseline}`;
  return `${formatNumber(Math.abs(change))} ${change > 0 ? "more" : "fewer"} than ${baseline}`;
}

function getFigures(statistics: OverviewStatistics, isSingleDay: boolean, now: number) {
  const { hotspotCount, previousHotspotCount, oldestSubmittedAt } = statistics;
  return {
    hotspots: {
      count: hotspotCount,
      caption: formatChange(hotspotCount - previousHotspotCount, isSingleDay),
    },
    fire: {
      count: statistics.fireReportCount,
      caption: `${formatNumber(statistics.activeFireCount)} still active`,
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
  if (query.isLoadingError)
    return (
      <Panel>
        <LoadFailure query={query} />
      </Panel>
    );

  const figures = query.data && getFigures(query.data, range.from === range.to, now);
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
