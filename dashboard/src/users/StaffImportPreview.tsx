import { Group } from "@mantine/core";
import { IoAlertCircle, IoPerson, IoPersonAdd } from "react-icons/io5";

import type { UserImport, UserImportError, UserImportRow } from "@/api/types";
import { formatNumber } from "@/utils/formatNumber";

import { DataTable, type Column } from "../common/DataTable";
import { formatCount } from "../common/format";
import { Panel } from "../common/Panel";
import { TonePill } from "../common/TonePill";
import { t } from "../i18n";

const TABLE_HEIGHT = 200;

const ERROR_COLUMNS: Column<UserImportError>[] = [
  { header: "Line", width: 70, renderCell: ({ line }) => line },
  { header: "Problem", renderCell: ({ message }) => <span className="user-text">{message}</span> },
];

const ROW_COLUMNS: Column<UserImportRow>[] = [
  { header: "Line", width: 70, renderCell: ({ line }) => line },
  { header: "Name", renderCell: ({ name }) => name },
  { header: "Email", renderCell: ({ email }) => email },
  { header: "Role", renderCell: ({ role }) => t(`role.${role}`) },
  { header: "Division", renderCell: ({ divisionName }) => divisionName ?? "–" },
];

function formatTruncation(shownCount: number, totalCount: number) {
  return (
    shownCount < totalCount && `first ${formatNumber(shownCount)} of ${formatNumber(totalCount)}`
  );
}

export function StaffImportPreview({
  validCount,
  existingCount,
  errorCount,
  errors,
  sampleRows,
}: UserImport) {
  return (
    <>
      <Group gap={8}>
        <TonePill label={formatCount(validCount, "new account")} icon={IoPersonAdd} tone="brand" />
        {existingCount > 0 && (
          <TonePill
            label={`${formatCount(existingCount, "existing account")} left unchanged`}
            icon={IoPerson}
            tone="neutral"
          />
        )}
        {errorCount > 0 && (
          <TonePill
            label={`${formatCount(errorCount, "row")} with a problem`}
            icon={IoAlertCircle}
            tone="danger"
          />
        )}
      </Group>
      {errorCount > 0 && (
        <Panel
          title="Rows that will be skipped"
          caption={formatTruncation(errors.length, errorCount)}
        >
          <DataTable
            label="Rows with a problem"
            columns={ERROR_COLUMNS}
            rows={errors}
            getRowKey={({ line }) => line}
            maxHeight={TABLE_HEIGHT}
          />
        </Panel>
      )}
      {validCount > 0 && (
        <Panel title="New accounts" caption={formatTruncation(sampleRows.length, validCount)}>
          <DataTable
            label="New accounts"
            columns={ROW_COLUMNS}
            rows={sampleRows}
            getRowKey={({ line }) => line}
            maxHeight={TABLE_HEIGHT}
          />
        </Panel>
      )}
    </>
  );
}
