import { useState } from "react";

import { DEFAULT_MAP_OPTIONS, type MapOptions } from "@/hooks/useFireMapContent";
import type { CameraCommand } from "@/map/page/protocol";

const ALERT_MAX_ZOOM = 12;

/** An alert's hotspots, as route parameters. */
export type MapFocus = { bbox?: string; focusId?: string };

interface MapViewState {
  options: MapOptions;
  selectedId?: string;
  camera?: CameraCommand;
  focusId?: string;
}

function getFocusCamera(bbox: string | undefined): CameraCommand | undefined {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = bbox?.split(",").map(Number) ?? [];
  const bounds = { west, south, east, north };
  return Object.values(bounds).every(Number.isFinite)
    ? { kind: "fitBounds", bounds, maxZoom: ALERT_MAX_ZOOM }
    : undefined;
}

/** A new focus also resets the filters, which could otherwise hide the alert's hotspots. */
export function useMapViewState({ bbox, focusId }: MapFocus) {
  const createState = (): MapViewState => ({
    options: DEFAULT_MAP_OPTIONS,
    camera: getFocusCamera(bbox),
    focusId,
  });
  const [state, setState] = useState(createState);
  if (focusId !== undefined && focusId !== state.focusId) setState(createState());

  const updateState = (changes: Partial<MapViewState>) =>
    setState((previous) => ({ ...previous, ...changes }));
  return [state, updateState] as const;
}
