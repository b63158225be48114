import { IoShieldCheckmark } from "react-icons/io5";

import { conflictKindValues, type ConflictCount } from "@/api/types";
import { formatNumber } from "@/utils/formatNumber";

import { DataTable, type Column } from "../common/DataTable";
import { StateMessage } from "../common/StateMessage";
import { t } from "../i18n";

interface ConflictRow {
  label: string;
  conflicts: ConflictCount[];
}

function sumReports(conflicts: ConflictCount[]): number {
  return conflicts.reduce((sum, { reportCount }) => sum + reportCount, 0);
}

const COLUMNS: Column<ConflictRow>[] = [
  { header: t("fields.division"), renderCell: (row) => <b>{row.label}</b> },
  ...conflictKindValues.map((kind): Column<ConflictRow> => ({
    header: t(`conflictKind.${kind}`),
    align: "right",
    renderCell: ({ conflicts }) => {
      const reportCount = sumReports(conflicts.filter((conflict) => conflict.kind === kind));
      return reportCount === 0 ? "–" : formatNumber(reportCount);
    },
  })),
];

export function ConflictTable({ conflicts }: { conflicts: ConflictCount[] }) {
  if (conflicts.length === 0) {
    return (
      <StateMessage
        icon={IoShieldCheckmark}
        title="No conflicts"
        hint="No damage or injury was reported in this period."
      />
    );
  }
  const divisionRows = [...new Set(conflicts.map(({ divisionName }) => divisionName))]
    .map((label) => ({
      label,
      conflicts: conflicts.filter(({ divisionName }) => divisionName === label),
    }))
    .sort((first, second) => sumReports(second.conflicts) - sumReports(first.conflicts));
  const totalRow = { label: "Total", conflicts };
  return (
    <DataTable
      label="Conflicts by kind and division"
      columns={COLUMNS}
      rows={divisionRows.length > 1 ? [totalRow, ...divisionRows] : divisionRows}
      getRowKey={(row) => row.label}
      isRowHighlighted={(row) => row === totalRow}
      maxHeight={310}
    />
  );
}
