import type * as L from "leaflet";
import { HeatLayer } from "leaflet.heat";

import { COLORS } from "@/theme/colors";

export type HeatPoint = [lat: number, lng: number, hotspotCount: number];

/** A cell reaches the hottest colour at this share of all hotspots, at `FULL_INTENSITY_ZOOM`. */
const SATURATING_SHARE = 1 / 250;
const FULL_INTENSITY_ZOOM = 10;

export function createHeatLayer(points: HeatPoint[]): L.Layer {
  const totalCount = points.reduce((sum, { 2: hotspotCount }) => sum + hotspotCount, 0);
  const layer = new HeatLayer(points, {
    radius: 13,
    blur: 15,
    // Keeps a lone hotspot visible; among thousands, it would tint the whole state.
    minOpacity: totalCount < 1000 ? 0.25 : 0.04,
    maxZoom: FULL_INTENSITY_ZOOM,
    // A fixed maximum saturates the whole state in a peak week.
    max: Math.max(1, totalCount * SATURATING_SHARE),
    gradient: {
      0.3: COLORS.light.hotspotUnder72h,
      0.65: COLORS.light.hotspotUnder24h,
      1: COLORS.light.hotspotUnder6h,
    },
  });
  // The plugin's declarations extend the `Layer` of Leaflet 2, which @types/leaflet lacks.
  return layer as HeatLayer & L.Layer;
}
