import { SimpleGrid } from "@mantine/core";
import { IoAddCircle, IoRefreshCircle } from "react-icons/io5";

import type { DivisionImport, ImportedDivision } from "@/api/types";
import { joinParts } from "@/utils/text";

import { DataTable, type Column } from "../common/DataTable";
import { formatAreaKm2, formatCount } from "../common/format";
import { Notice } from "../common/Notice";
import { Panel } from "../common/Panel";
import { RowText } from "../common/RowText";
import { TonePill } from "../common/TonePill";
import { OutlinePreview, PREVIEW_HEIGHT } from "./OutlinePreview";

const COLUMNS: Column<ImportedDivision>[] = [
  {
    header: "Division",
    renderCell: ({ name, areaKm2, featureCount, isRepaired }) => (
      <RowText
        title={name}
        caption={joinParts(
          formatAreaKm2(areaKm2),
          featureCount > 1 && `${featureCount} shapes merged`,
          isRepaired && "outline repaired",
        )}
      />
    ),
  },
  {
    header: "Change",
    align: "right",
    renderCell: ({ isNew }) =>
      isNew ? (
        <TonePill label="New" icon={IoAddCircle} tone="brand" />
      ) : (
        <TonePill label="Updated" icon={IoRefreshCircle} tone="info" />
      ),
  },
];

export function DivisionImportPreview({
  divisions,
  keptDivisionNames,
  skippedFeatureCount,
}: DivisionImport) {
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <OutlinePreview outlines={divisions} />
        <Panel>
          <DataTable
            label="Divisions in the file"
            columns={COLUMNS}
            rows={divisions}
            getRowKey={({ name }) => name}
            maxHeight={PREVIEW_HEIGHT}
          />
        </Panel>
      </SimpleGrid>
      {keptDivisionNames.length > 0 && (
        <Notice tone="info">
          Not in this file, and kept as they are: {keptDivisionNames.join(", ")}.
        </Notice>
      )}
      {skippedFeatureCount > 0 && (
        <Notice tone="warning">
          Skipped {formatCount(skippedFeatureCount, "shape")} without an area.
        </Notice>
      )}
    </>
  );
}
