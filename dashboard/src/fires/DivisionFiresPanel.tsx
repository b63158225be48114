import { useQuery } from "@tanstack/react-query";
import { IoMap } from "react-icons/io5";

import type { DivisionFireStatistics } from "@/api/types";
import { SECOND_MS } from "@/utils/duration";
import { formatNumber } from "@/utils/formatNumber";

import { api, callApi } from "../api/client";
import type { StatisticsFilter } from "../api/queries";
import { DataTable, type Column } from "../common/DataTable";
import { formatDuration } from "../common/format";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { StateMessage } from "../common/StateMessage";

const COLUMNS: Column<DivisionFireStatistics>[] = [
  { header: "Division", renderCell: (row) => <b>{row.divisionName}</b> },
  { header: "Hotspots", align: "right", renderCell: (row) => formatNumber(row.hotspotCount) },
  {
    header: "Of them industrial",
    align: "right",
    renderCell: (row) => formatNumber(row.persistentCount),
  },
  {
    header: "Verified on the ground",
    align: "right",
    renderCell: ({ verifiedCount, hotspotCount }) =>
      hotspotCount === 0 ? "–" : `${Math.round((100 * verifiedCount) / hotspotCount)}%`,
  },
  {
    header: "Fire reports",
    align: "right",
    renderCell: (row) => formatNumber(row.fireReportCount),
  },
  {
    header: "Median time to acknowledge",
    align: "right",
    renderCell: ({ medianAcknowledgeSeconds: seconds }) =>
      seconds === undefined ? "–" : formatDuration(seconds * SECOND_MS),
  },
];

export function DivisionFiresPanel({ filter }: { filter: StatisticsFilter }) {
  const query = useQuery({
    queryKey: ["statistics", "fires", filter],
    queryFn: () => callApi(api.GET("/statistics/fires", { params: { query: filter } })),
  });
  return (
    <Panel title="By division" caption="most hotspots first">
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              icon={IoMap}
              title="No divisions yet"
              hint="An administrator imports them on the Divisions page."
            />
          ) : (
            <DataTable
              label="Fires by division"
              columns={COLUMNS}
              rows={items.toSorted((first, second) => second.hotspotCount - first.hotspotCount)}
              getRowKey={(row) => row.divisionId}
              minWidth={640}
              maxHeight={420}
            />
          )
        }
      </QueryContent>
    </Panel>
  );
}
