import { BarChart } from "@mantine/charts";
import { Box } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import dayjs from "dayjs";

import { MINUTE_MS } from "@/utils/duration";
import { formatNumber } from "@/utils/formatNumber";

import { api, callApi } from "../api/client";
import { useSession } from "../auth/sessionContext";
import { toPeriod, type DateRange } from "../common/dateRange";
import { Legend } from "../common/Legend";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { t } from "../i18n";
import { getColorVariable } from "../theme";
import { buildTrendRows } from "./trendRows";

/** Up to this many days, the axis names weekdays and each bar carries its value. */
const MAX_LABELLED_DAY_COUNT = 7;
/** Beyond this many days, a bar stands for a week. */
const MAX_DAILY_DAY_COUNT = 31;

const SERIES = [
  {
    name: "forestCount",
    label: "Hotspots",
    color: getColorVariable("fireGradientStart"),
    stackId: "hotspots",
  },
  {
    name: "persistentCount",
    label: t("map.industrial"),
    color: getColorVariable("hotspotOlder"),
    stackId: "hotspots",
  },
  {
    name: "fireReportCount",
    label: "Field reports",
    color: getColorVariable("fireOnSummary"),
    stackId: "reports",
  },
];

export function FireTrendPanel({ range, divisionId }: { range: DateRange; divisionId?: string }) {
  const filter = { ...toPeriod(range, useSession().config.timeZone), divisionId };
  const query = useQuery({
    queryKey: ["statistics", "fireTrend", filter],
    queryFn: () => callApi(api.GET("/statistics/fire-trend", { params: { query: filter } })),
    refetchInterval: MINUTE_MS,
  });
  const dayCount = dayjs(range.to).diff(range.from, "day") + 1;
  const isLabelled = dayCount <= MAX_LABELLED_DAY_COUNT;
  const isDaily = dayCount <= MAX_DAILY_DAY_COUNT;
  const legendItems = SERIES.map(({ label, color }) => ({
    label,
    symbol: <Box w={12} h={12} bdrs={3} bg={color} />,
  }));

  return (
    <Panel
      title="Fire trend"
      caption={isDaily ? "daily" : "weekly"}
      actions={<Legend items={legendItems} p={0} />}
      flex={1}
      mih={230}
    >
      <QueryContent query={query} skeletonRowCount={2}>
        {({ items }) => (
          <Box flex={1} pos="relative">
            <BarChart
              pos="absolute"
              inset={0}
              py="xs"
              px={22}
              data={buildTrendRows(items, isDaily ? 1 : 7, isLabelled ? "ddd D" : "D MMM")}
              dataKey="label"
              series={SERIES}
              valueFormatter={formatNumber}
              maxBarWidth={26}
              tickLine="none"
              strokeDasharray={0}
              textColor={getColorVariable("textSecondary")}
              gridColor={getColorVariable("divider")}

              xAxisProps={{ minTickGap: isLabelled ? 2 : 20 }}
              yAxisProps={{ width: "auto", tickCount: 3, allowDecimals: false }}
              barChartProps={{ margin: { top: 18 }, barGap: isLabelled ? 3 : 0 }}
              barProps={({ name }) => ({
                radius: isLabelled ? 3 : 0,
                // The top segment of each stack carries the stack's total.
                minPointSize: isLabelled && name === "persistentCount" ? 0.01 : 0,
                label: isLabelled &&
                  name !== "forestCount" && {
                    dataKey: name === "persistentCount" ? "hotspotCount" : name,
                    position: "top",
                    fontSize: 12,
                    fontWeight: name === "persistentCount" ? 700 : 400,
                    fill: getColorVariable("text"),
                  },
              })}
            />
          </Box>
        )}
      </QueryContent>
    </Panel>
  );
}
