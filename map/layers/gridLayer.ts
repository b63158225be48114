/** A coordinate grid, which gives a reference where the basemap shows only forest. */
import * as L from "leaflet";

import { createTextMarker } from "./markers";
import { createPane } from "./panes";

const MIN_GRID_ZOOM = 12;
const ARCSECONDS_PER_DEGREE = 3600;
/** Line spacing at each zoom from `MIN_GRID_ZOOM`; about 100 px apart. */
const SPACINGS_ARCSECONDS = [120, 60, 30, 15, 10, 5, 2];

function formatAngle(arcseconds: number, hemispheres: "NS" | "EW"): string {
  const total = Math.abs(arcseconds);
  const degrees = Math.floor(total / ARCSECONDS_PER_DEGREE);
  const minutes = String(Math.floor(total / 60) % 60).padStart(2, "0");
  const seconds = total % 60 === 0 ? "" : `${String(total % 60).padStart(2, "0")}″`;
  return `${degrees}°${minutes}′${seconds}${hemispheres[arcseconds < 0 ? 1 : 0]}`;
}

/** Returns the multiples of `spacing`, in arcseconds, between two angles in degrees. */
function listGridLines(minDegrees: number, maxDegrees: number, spacing: number): number[] {
  const firstIndex = Math.ceil((minDegrees * ARCSECONDS_PER_DEGREE) / spacing);
  const lastIndex = Math.floor((maxDegrees * ARCSECONDS_PER_DEGREE) / spacing);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * spacing,
  );
}

export function addGridLayer(map: L.Map) {
  const pane = createPane(map, "grid");
  const renderer = L.svg({ pane, padding: 0.5 });
  const group = L.layerGroup().addTo(map);

  map.on("moveend", () => {
    group.clearLayers();
    const spacing = SPACINGS_ARCSECONDS[Math.round(map.getZoom()) - MIN_GRID_ZOOM];
    if (spacing === undefined) return;

    const bounds = map.getBounds().pad(0.5);
    const { lat: south, lng: west } = bounds.getSouthWest();
    const { lat: north, lng: east } = bounds.getNorthEast();
    const toDegrees = (arcseconds: number) => arcseconds / ARCSECONDS_PER_DEGREE;
    const parallels = listGridLines(south, north, spacing)
      .map(toDegrees)
      .map((lat) => [L.latLng(lat, west), L.latLng(lat, east)]);
    const meridians = listGridLines(west, east, spacing)
      .map(toDegrees)
      .map((lng) => [L.latLng(south, lng), L.latLng(north, lng)]);
    const lineOptions = { className: "map-grid-line", renderer, interactive: false };
    group.addLayer(L.polyline([...parallels, ...meridians], lineOptions));

    for (const lat of listGridLines(south, north, spacing * 2)) {
      for (const lng of listGridLines(west, east, spacing * 2)) {
        const text = `${formatAngle(lat, "NS")}\n${formatAngle(lng, "EW")}`;
        const position = L.latLng(toDegrees(lat), toDegrees(lng));
        group.addLayer(createTextMarker(position, text, "map-grid-label", pane));
      }
    }
  });
}
