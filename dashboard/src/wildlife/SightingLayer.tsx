import * as L from "leaflet";
import { useEffect, useMemo } from "react";

import type { Sighting } from "@/api/types";
import { createLabelledMarker } from "@/map/layers/markers";

import { useLeafletLayer, useMapView } from "../map/mapViewContext";
import { findSteps } from "./movement";
import classes from "./Sightings.module.css";

const MARKER_SIZE_PX = 24;

interface SightingLayerProps {
  sightings: Sighting[];
  /** Later sightings are hidden. */
  currentIndex: number;
  /** Must keep its identity between renders. */
  onSelect: (index: number) => void;
}

/** Returns one layer per sighting: its numbered marker, and the line that leads to it. */
function createSightingLayers(sightings: Sighting[], onSelect: (index: number) => void): L.Layer[] {
  const stepsById = new Map(findSteps(sightings).map((step) => [step[1].id, step]));
  return sightings.map((sighting, index) => {
    const icon = L.divIcon({
      html: String(index + 1),
      className: sighting.hasConflict ? classes.conflict : classes.marker,
      iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
    });
    const marker = createLabelledMarker(sighting, `Sighting ${index + 1}`, { icon });
    const step = stepsById.get(sighting.id);
    const lines = step ? [L.polyline(step, { className: classes.step, interactive: false })] : [];
    return L.layerGroup([marker.on("click", () => onSelect(index)), ...lines]);
  });
}

export function SightingLayer({ sightings, currentIndex, onSelect }: SightingLayerProps) {
  const { setPin } = useMapView();
  const { group, layers } = useMemo(
    () => ({ group: L.layerGroup(), layers: createSightingLayers(sightings, onSelect) }),
    [sightings, onSelect],
  );
  useLeafletLayer(group);

  useEffect(() => {
    layers.forEach((layer, index) =>
      index <= currentIndex ? group.addLayer(layer) : group.removeLayer(layer),
    );
    setPin({
      reportType: "wildlife",
      position: sightings[currentIndex] ?? null,
      isEditable: false,
    });
  }, [setPin, group, layers, sightings, currentIndex]);

  return null;
}
