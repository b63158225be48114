import * as L from "leaflet";

import { createPane } from "./panes";
import type { MapPolygon } from "./types";

const WORLD_RING: L.LatLngTuple[] = [
  [-85, -180],
  [85, -180],
  [85, 180],
  [-85, 180],
];

/** Returns every ring in one list; the even-odd fill rule tells holes from outlines. */
export function getPolygonRings(polygon: MapPolygon): L.LatLng[][] {
  const rings = polygon.type === "Polygon" ? polygon.coordinates : polygon.coordinates.flat();
  return L.GeoJSON.coordsToLatLngs(rings, 1);
}

export function getPolygonBounds(...polygons: MapPolygon[]): L.LatLngBounds {
  return L.latLngBounds(polygons.flatMap(getPolygonRings).flat());
}

export function createBoundaryLayer(map: L.Map) {
  const renderer = L.svg({ pane: createPane(map, "boundary"), padding: 0.5 });
  const group = L.layerGroup().addTo(map);

  function addPolygon(rings: L.LatLngExpression[][], className: string) {
    group.addLayer(L.polygon(rings, { className, renderer, interactive: false }));
  }

  function setBoundaries(state: MapPolygon, division: MapPolygon | null) {
    const stateRings = getPolygonRings(state);
    group.clearLayers();
    addPolygon([WORLD_RING, ...stateRings], "map-state-mask");
    addPolygon(stateRings, "map-state-outline");
    if (division) addPolygon(getPolygonRings(division), "map-division-outline");
  }

  return { setBoundaries };
}
