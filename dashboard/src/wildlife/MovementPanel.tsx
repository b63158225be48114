import { useQuery } from "@tanstack/react-query";
import { latLngBounds } from "leaflet";
import { useCallback, useState } from "react";

import type { Sighting } from "@/api/types";

import { api, callApi } from "../api/client";
import type { StatisticsFilter } from "../api/queries";
import { formatCount } from "../common/format";
import { Legend } from "../common/Legend";
import { Panel } from "../common/Panel";
import { BoundaryLayer } from "../map/BoundaryLayer";
import { MapCanvas } from "../map/MapCanvas";
import { MapStatus } from "../map/MapStatus";
import { MAX_STEP_DAY_COUNT, MAX_STEP_KM } from "./movement";
import { SightingLayer } from "./SightingLayer";
import classes from "./Sightings.module.css";
import { TimeSlider } from "./TimeSlider";

const NO_SIGHTINGS: Sighting[] = [];

const LEGEND_ITEMS = [
  { label: "Sighting", symbol: <span className={classes.marker} /> },
  { label: "With conflict", symbol: <span className={classes.conflict} /> },
  {
    label: `Possible movement (within ${MAX_STEP_KM} km and ${MAX_STEP_DAY_COUNT} days)`,
    symbol: (
      <svg width={24} height={6}>
        <path d="M2 3h20" className={classes.step} />
      </svg>
    ),
  },
];

export function MovementPanel({ filter }: { filter: StatisticsFilter & { species?: string } }) {
  const query = useQuery({
    queryKey: ["statistics", "sightings", filter],
    queryFn: () => callApi(api.GET("/statistics/sightings", { params: { query: filter } })),
  });
  const sightings = query.data?.items ?? NO_SIGHTINGS;
  const countLabel = formatCount(sightings.length, "sighting");

  // A slider position belongs to one list; a new list starts at its latest sighting.
  const [selection, setSelection] = useState<{ sightings: Sighting[]; index: number }>();
  const selectIndex = useCallback(
    (index: number) => setSelection({ sightings, index }),
    [sightings],
  );
  const currentIndex = selection?.sightings === sightings ? selection.index : sightings.length - 1;
  const currentSighting = sightings[currentIndex];

  return (
    <Panel title="Movement" caption={query.data && `${countLabel}, numbered in time order`}>
      <MapCanvas flex={1} mih={440}>
        <BoundaryLayer
          divisionId={filter.divisionId}
          bounds={currentSighting && latLngBounds(sightings)}
        />
        <SightingLayer sightings={sightings} currentIndex={currentIndex} onSelect={selectIndex} />
        <MapStatus
          query={query}
          subject="sightings"
          message={
            query.data?.isTruncated
              ? `Showing the newest ${countLabel}. Choose a species or a shorter period.`
              : sightings.length === 0 && "No sightings in this period"
          }
        />
      </MapCanvas>
      <Legend items={LEGEND_ITEMS} />
      {currentSighting && (
        <TimeSlider
          sighting={currentSighting}
          index={currentIndex}
          sightingCount={sightings.length}
          onChange={selectIndex}
        />
      )}
    </Panel>
  );
}
