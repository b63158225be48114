import { Box } from "@mantine/core";
import { latLng } from "leaflet";
import { useState } from "react";

import type { PersistentSite } from "@/api/types";

import type { StatisticsFilter } from "../api/queries";
import { ChoiceChips } from "../common/ChoiceChips";
import { formatCount } from "../common/format";
import { Legend } from "../common/Legend";
import { Panel } from "../common/Panel";
import { BoundaryLayer } from "../map/BoundaryLayer";
import { HotspotLayer } from "../map/HotspotLayer";
import { HotspotLegend } from "../map/HotspotLegend";
import { MapCanvas } from "../map/MapCanvas";
import { MapStatus } from "../map/MapStatus";
import { getHotspotNotice, useHotspots } from "../map/useHotspots";
import { getColorVariable } from "../theme";
import { HeatLayer } from "./HeatLayer";

const SITE_VIEW_SIZE_M = 3000;
const MODES = [
  { value: "hotspots", label: "Hotspots" },
  { value: "heat", label: "Heat" },
];
const HEAT_COLORS = (["hotspotUnder72h", "hotspotUnder24h", "hotspotUnder6h"] as const).map(
  getColorVariable,
);
const HEAT_LEGEND_ITEM = {
  label: "Few to many hotspots, without industrial sites",
  symbol: <Box w={90} h={10} bdrs="xl" bg={`linear-gradient(90deg, ${HEAT_COLORS.join()})`} />,
};

interface HotspotMapPanelProps {
  filter: StatisticsFilter;
  focusedSite: PersistentSite | undefined;
}

export function HotspotMapPanel({ filter, focusedSite }: HotspotMapPanelProps) {
  const [mode, setMode] = useState("hotspots");
  const [selectedId, setSelectedId] = useState<string>();
  const isHeat = mode === "heat";
  const query = useHotspots(filter, !isHeat);
  const hotspots = isHeat ? undefined : query.data?.hotspots;
  const clearSelection = () => setSelectedId(undefined);

  return (
    <Panel
      title="Satellite hotspots"
      caption={hotspots && formatCount(hotspots.length, "hotspot")}
      actions={<ChoiceChips label="Map layer" options={MODES} value={mode} onChange={setMode} />}
    >
      <MapCanvas flex={1} mih={520} onHotspotTap={setSelectedId} onMapTap={clearSelection}>
        <BoundaryLayer
          divisionId={filter.divisionId}
          bounds={focusedSite && latLng(focusedSite).toBounds(SITE_VIEW_SIZE_M)}
        />
        <HotspotLayer hotspots={hotspots} selectedId={selectedId} onDeselect={clearSelection} />
        {isHeat ? (
          <HeatLayer filter={filter} />
        ) : (
          <MapStatus
            query={query}
            subject="hotspots"
            message={query.data && getHotspotNotice(query.data)}
          />
        )}
      </MapCanvas>
      {isHeat ? <Legend items={[HEAT_LEGEND_ITEM]} /> : <HotspotLegend />}
    </Panel>
  );
}
