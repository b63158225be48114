import * as L from "leaflet";
import { useMemo } from "react";

import type { Geometry } from "@/api/types";
import { getPolygonRings } from "@/map/layers/boundaryLayer";
import { createTextElement } from "@/map/layers/markers";

import { useLeafletLayer } from "../map/mapViewContext";
import classes from "./Divisions.module.css";

export interface Outline {
  name: string;
  boundary: Geometry;
}

interface OutlineLayerProps {
  outlines: Outline[];
  selectedName?: string;
  /** Must keep its identity between renders. */
  onSelect?: (name: string) => void;
}

export function OutlineLayer({ outlines, selectedName, onSelect }: OutlineLayerProps) {
  const layer = useMemo(
    () =>
      L.layerGroup(
        outlines.map(({ name, boundary }) =>
          L.polygon(getPolygonRings(boundary), {
            className: name === selectedName ? classes.selected : classes.division,
          })
            .bindTooltip(createTextElement(name), { sticky: true })
            .on("click", () => onSelect?.(name)),
        ),
      ),
    [outlines, selectedName, onSelect],
  );
  useLeafletLayer(layer);
  return null;
}
