import { Group } from "@mantine/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { IoReceipt } from "react-icons/io5";
import { z } from "zod";

import { auditActionValues, type AuditEvent } from "@/api/types";
import { formatDateTime } from "@/utils/formatDate";

import { api, callApi } from "../api/client";
import { CURSOR_PAGINATION } from "../api/queries";
import { DataTable, type Column } from "../common/DataTable";
import { FilterSelect } from "../common/FilterSelect";
import { IconDisc } from "../common/IconDisc";
import { NoMatch } from "../common/NoMatch";
import { PagedList } from "../common/PagedList";
import { Panel } from "../common/Panel";
import { RowText } from "../common/RowText";
import { StateMessage } from "../common/StateMessage";
import { useUrlFilters } from "../common/useUrlFilters";
import { t } from "../i18n";
import { PageHeader } from "../shell/PageHeader";
import { AUDIT_ACTIONS, formatAuditDetails } from "./auditActions";

const FILTER_SHAPE = { action: z.enum(auditActionValues) };
const ACTION_OPTIONS = auditActionValues.map((value) => ({
  value,
  label: AUDIT_ACTIONS[value].label,
}));

const COLUMNS: Column<AuditEvent>[] = [
  {
    header: "Event",
    width: 320,
    renderCell: ({ action, subject }) => {
      const { label, icon, tone } = AUDIT_ACTIONS[action];
      return (
        <Group gap="sm" wrap="nowrap">
          <IconDisc icon={icon} tone={tone} size={36} />
          <RowText title={label} caption={subject} />
        </Group>
      );
    },
  },
  {
    header: "Details",
    renderCell: (event) => <span className="user-text">{formatAuditDetails(event)}</span>,
  },
  { header: "By", width: 140, renderCell: ({ actorName }) => actorName ?? "Command line" },
  { header: "Time", width: 165, renderCell: ({ createdAt }) => formatDateTime(createdAt, t) },
];

export function AuditPage() {
  const { filters, updateFilters, hasFilters, clearFilters } = useUrlFilters(FILTER_SHAPE);
  const query = useInfiniteQuery({
    queryKey: ["auditEvents", filters],
    queryFn: ({ pageParam: cursor }) =>
      callApi(api.GET("/audit-events", { params: { query: { ...filters, cursor } } })),
    ...CURSOR_PAGINATION,
  });
  const emptyState = hasFilters ? (
    <NoMatch title="No such events" onClear={clearFilters} />
  ) : (
    <StateMessage
      icon={IoReceipt}
      title="Nothing logged yet"
      hint="Account changes, imports and exports appear here."
    />
  );

  return (
    <>
      <PageHeader title="Audit log" subtitle="Account changes, imports and exports">
        <FilterSelect
          label="Event"
          anyLabel="All events"
          w={260}
          options={ACTION_OPTIONS}
          value={filters.action}
          onChange={(action) => updateFilters({ action })}
        />
      </PageHeader>
      <Panel>
        <PagedList query={query} emptyState={emptyState}>
          {(events) => (
            <DataTable
              label="Audit events"
              columns={COLUMNS}
              rows={events}
              getRowKey={(event) => event.id}
              minWidth={720}
            />
          )}
        </PagedList>
      </Panel>
    </>
  );
}
