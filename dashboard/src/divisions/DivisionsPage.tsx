import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { IoCloudUploadOutline, IoMap } from "react-icons/io5";

import { boundariesQuery, divisionsQuery } from "../api/queries";
import { formatCount } from "../common/format";
import { Notice } from "../common/Notice";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { StateMessage } from "../common/StateMessage";
import { BoundaryLayer } from "../map/BoundaryLayer";
import { MapCanvas } from "../map/MapCanvas";
import { MapStatus } from "../map/MapStatus";
import { PageHeader } from "../shell/PageHeader";
import { BoundaryImportDialog } from "./BoundaryImportDialog";
import { DivisionImportDialog } from "./DivisionImportDialog";
import { DivisionTable } from "./DivisionTable";
import { OutlineLayer } from "./OutlineLayer";

const PANEL_HEIGHT = { base: 520, lg: "calc(100dvh - 116px)" };

export function DivisionsPage() {
  const [openDialog, setOpenDialog] = useState<"divisions" | "boundary">();
  const [selectedName, setSelectedName] = useState<string>();
  const divisions = useQuery(divisionsQuery);
  const boundaries = useQuery(boundariesQuery);
  const closeDialog = () => setOpenDialog(undefined);

  return (
    <>
      <PageHeader
        title="Divisions"
        subtitle={
          divisions.data ? formatCount(divisions.data.length, "division") : "Outlines and staff"
        }
      >
        <Button variant="default" onClick={() => setOpenDialog("boundary")}>
          Import state boundary
        </Button>
        <Button
          leftSection={<IoCloudUploadOutline size={20} />}
          onClick={() => setOpenDialog("divisions")}
        >
          Import divisions
        </Button>
      </PageHeader>
      {boundaries.data && !boundaries.data.state && (
        <Notice tone="warning">
          No state boundary is imported yet, so the server keeps no satellite hotspots.
        </Notice>
      )}
      <div className="split-layout">
        <Panel h={PANEL_HEIGHT}>
          <MapCanvas flex={1}>
            <BoundaryLayer />
            {boundaries.data && (
              <OutlineLayer
                outlines={boundaries.data.divisions}
                selectedName={selectedName}
                onSelect={setSelectedName}
              />
            )}
            <MapStatus
              query={boundaries}
              subject="outlines"
              message={divisions.data?.find(({ name }) => name === selectedName)?.name}
            />
          </MapCanvas>
        </Panel>
        <Panel h={PANEL_HEIGHT}>
          <QueryContent query={divisions} skeletonRowCount={8}>
            {(items) =>
              items.length === 0 ? (
                <StateMessage
                  icon={IoMap}
                  title="No divisions yet"
                  hint="Import them from a GeoJSON or KML file. You see a preview before anything is saved."
                />
              ) : (
                <DivisionTable
                  divisions={items}
                  selectedName={selectedName}
                  onSelect={setSelectedName}
                />
              )
            }
          </QueryContent>
        </Panel>
      </div>
      {openDialog === "divisions" && <DivisionImportDialog onClose={closeDialog} />}
      {openDialog === "boundary" && <BoundaryImportDialog onClose={closeDialog} />}
    </>
  );
}
