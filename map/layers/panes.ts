import type * as L from "leaflet";

/** Leaflet's own panes are at 200 (tiles), 400 (overlays), 600 (markers) and 650 (tooltips). */
const PANE_Z_INDEXES = {
  hillshade: 150,
  outerSeas: 175,
  grid: 250,
  boundary: 300,
  placeLabels: 450,
};

export function createPane(map: L.Map, name: keyof typeof PANE_Z_INDEXES): string {
  map.createPane(name).style.zIndex = String(PANE_Z_INDEXES[name]);
  return name;
}
