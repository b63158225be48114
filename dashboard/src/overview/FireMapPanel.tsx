import { useState } from "react";
import { useNavigate } from "react-router";

import { HOTSPOT_PERIODS_HOURS, type HotspotFilter } from "@/domain/hotspot";
import { formatTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { ChoiceChips } from "../common/ChoiceChips";
import { formatCount } from "../common/format";
import { Panel } from "../common/Panel";
import { t } from "../i18n";
import { BoundaryLayer } from "../map/BoundaryLayer";
import { HotspotLayer } from "../map/HotspotLayer";
import { HotspotLegend } from "../map/HotspotLegend";
import { MapCanvas } from "../map/MapCanvas";
import { MapStatus } from "../map/MapStatus";
import { getHotspotNotice, useHotspots } from "../map/useHotspots";
import { FireReportLayer } from "./FireReportLayer";

const PERIOD_OPTIONS = HOTSPOT_PERIODS_HOURS.map((value) => ({
  value,
  label: t(`hotspotPeriod.${value}`),
}));

export function FireMapPanel({ divisionId }: { divisionId: string | undefined }) {
  const navigate = useNavigate();
  const [hours, setHours] = useState<HotspotFilter["periodHours"]>(48);
  const [selectedId, setSelectedId] = useState<string>();
  const query = useHotspots({ hours, divisionId });
  const hotspots = query.data?.hotspots;
  const clearSelection = () => setSelectedId(undefined);

  return (
    <Panel
      title={t("map.title")}
      caption={
        hotspots &&
        joinParts(
          formatCount(hotspots.length, "hotspot"),
          `updated ${formatTime(query.dataUpdatedAt)}`,
        )
      }
      actions={
        <ChoiceChips
          label="Map period"
          options={PERIOD_OPTIONS}
          value={hours}
          onChange={setHours}
        />
      }
    >
      <MapCanvas
        flex={1}
        mih={440}
        onHotspotTap={setSelectedId}
        onMapTap={clearSelection}
        onFireReportTap={(reportId) => navigate(`/reports/${reportId}`)}
      >
        <BoundaryLayer divisionId={divisionId} />
        <HotspotLayer hotspots={hotspots} selectedId={selectedId} onDeselect={clearSelection} />
        <FireReportLayer hours={hours} />
        <MapStatus
          query={query}
          subject="hotspots"
          message={query.data && getHotspotNotice(query.data)}
        />
      </MapCanvas>
      <HotspotLegend hasFireReports />
    </Panel>
  );
}
