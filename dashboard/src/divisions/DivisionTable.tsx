import { VisuallyHidden } from "@mantine/core";
import { useState } from "react";
import {
  IoCreateOutline,
  IoGitMergeOutline,
  IoLocateOutline,
  IoPeopleOutline,
  IoWarning,
} from "react-icons/io5";
import { useNavigate } from "react-router";

import type { Division } from "@/api/types";
import { formatNumber } from "@/utils/formatNumber";

import { DataTable, type Column } from "../common/DataTable";
import { formatAreaKm2 } from "../common/format";
import { RowMenu } from "../common/RowMenu";
import { RowText } from "../common/RowText";
import { TonePill } from "../common/TonePill";
import { buildFilterPath } from "../common/useUrlFilters";
import { MergeDialog } from "./MergeDialog";
import { RenameDialog } from "./RenameDialog";

interface DivisionTableProps {
  divisions: Division[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

function revealElement(element: HTMLElement | null) {
  element?.scrollIntoView({ block: "nearest" });
}

export function DivisionTable({ divisions, selectedName, onSelect }: DivisionTableProps) {
  const navigate = useNavigate();
  const [renamedDivision, setRenamedDivision] = useState<Division>();
  const [mergedDivision, setMergedDivision] = useState<Division>();

  const columns: Column<Division>[] = [
    {
      header: "Division",
      renderCell: ({ name, areaKm2 }) => (
        <div
          ref={name === selectedName ? revealElement : undefined}
          style={{ scrollMarginBlock: 56 }}
        >
          <RowText title={name} caption={formatAreaKm2(areaKm2)} />
        </div>
      ),
    },
    { header: "Staff", align: "right", renderCell: ({ userCount }) => formatNumber(userCount) },
    {
      header: "Supervisors",
      align: "right",
      renderCell: ({ supervisorCount }) =>
        supervisorCount > 0 ? (
          formatNumber(supervisorCount)
        ) : (
          <TonePill label="None" icon={IoWarning} tone="warning" />
        ),
    },
    {
      header: <VisuallyHidden>Actions</VisuallyHidden>,
      align: "right",
      width: 76,
      renderCell: (division) => (
        <RowMenu
          rowName={division.name}
          items={[
            {
              label: "Show on the map",
              icon: IoLocateOutline,
              onClick: () => onSelect(division.name),
            },
            {
              label: "View staff",
              icon: IoPeopleOutline,
              onClick: () => navigate(buildFilterPath("/users", { divisionId: division.id })),
            },
            { label: "Rename", icon: IoCreateOutline, onClick: () => setRenamedDivision(division) },
            {
              label: "Merge into another",
              icon: IoGitMergeOutline,
              isDestructive: true,
              onClick: () => setMergedDivision(division),
            },
          ]}
        />
      ),
    },
  ];

  return (
    <>
      <DataTable
        label="Divisions"
        columns={columns}
        rows={divisions}
        getRowKey={({ id }) => id}
        isRowHighlighted={({ name }) => name === selectedName}
        onRowClick={({ name }) => onSelect(name)}
      />
      {renamedDivision && (
        <RenameDialog division={renamedDivision} onClose={() => setRenamedDivision(undefined)} />
      )}
      {mergedDivision && (
        <MergeDialog division={mergedDivision} onClose={() => setMergedDivision(undefined)} />
      )}
    </>
  );
}
