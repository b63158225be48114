import { Anchor, Group } from "@mantine/core";
import { Link, useNavigate } from "react-router";

import type { Report } from "@/api/types";
import { formatRecentDateTime } from "@/utils/formatDate";
import { formatReportNumber, joinParts } from "@/utils/text";

import { DataTable, type Column } from "../common/DataTable";
import { formatCount } from "../common/format";
import { IconDisc } from "../common/IconDisc";
import { REPORT_TYPE_ICONS } from "../common/icons";
import { RowText } from "../common/RowText";
import { StatusPill } from "../common/StatusPill";
import { useNow } from "../common/useNow";
import { t } from "../i18n";
import { ReportHeadline } from "./ReportHeadline";

function formatCaption({ id, attachmentIds, documentIds }: Report): string {
  const photoCount = attachmentIds.length - documentIds.length;
  return joinParts(
    formatReportNumber(id),
    photoCount > 0 && formatCount(photoCount, "photo"),
    documentIds.length > 0 && formatCount(documentIds.length, "document"),
  );
}

export function ReportTable({ reports }: { reports: Report[] }) {
  const navigate = useNavigate();
  const now = useNow();
  const columns: Column<Report>[] = [
    {
      header: "Report",
      renderCell: (report) => (
        <Anchor
          component={Link}
          to={`/reports/${report.id}`}
          display="block"
          c="inherit"
          underline="never"
        >
          <Group gap="sm" wrap="nowrap">
            <IconDisc icon={REPORT_TYPE_ICONS[report.type]} tone={report.type} size={40} />
            <RowText title={<ReportHeadline report={report} />} caption={formatCaption(report)} />
          </Group>
        </Anchor>
      ),
    },
    { header: t("fields.division"), renderCell: (report) => report.divisionName ?? "–" },
    { header: "Filed by", renderCell: (report) => report.authorName },
    {
      header: t("fields.capturedAt"),
      renderCell: (report) => formatRecentDateTime(report.capturedAt, now, t),
    },
    { header: "Status", width: 160, renderCell: (report) => <StatusPill status={report.status} /> },
  ];
  return (
    <DataTable
      label="Reports"
      columns={columns}
      rows={reports}
      getRowKey={(report) => report.id}
      minWidth={700}
      onRowClick={(report) => navigate(`/reports/${report.id}`)}
    />
  );
}
