import * as L from "leaflet";

import { createSvgIcon, createTextMarker } from "./markers";
import { buildSelectedHotspotSvg } from "./markerSvg";
import type { MapSelection, MapUserPosition } from "./types";

const SELECTED_HOTSPOT_SIZE_PX = 64;
/** On a shorter line, the distance label would cover one of the ends. */
const MIN_LABELLED_LINE_PX = 110;
const PASSIVE = { interactive: false, keyboard: false };

/** Draws the user's position, the selected hotspot and the line between the two. */
export function createPositionLayer(map: L.Map) {
  const group = L.layerGroup().addTo(map);
  let userPosition: MapUserPosition | null = null;
  let selection: MapSelection | null = null;

  function drawUser({ lat, lng, accuracyM }: MapUserPosition) {
    if (accuracyM !== null) {
      const className = "map-accuracy-circle";
      group.addLayer(L.circle([lat, lng], { ...PASSIVE, radius: accuracyM, className }));
    }
    const icon = L.divIcon({ className: "map-user-dot", iconSize: [18, 18] });
    group.addLayer(L.marker([lat, lng], { ...PASSIVE, icon, zIndexOffset: 1500 }));
  }

  function drawSelection({ lat, lng, ageBand }: MapSelection) {
    const icon = createSvgIcon(buildSelectedHotspotSvg(ageBand), SELECTED_HOTSPOT_SIZE_PX);
    group.addLayer(L.marker([lat, lng], { ...PASSIVE, icon, zIndexOffset: 2000 }));
  }

  function drawDistance(from: MapUserPosition, to: MapSelection) {
    if (to.distanceLabel === null) return;
    const line = L.polyline([from, to], { ...PASSIVE, className: "map-distance-line" });
    group.addLayer(line);
    if (map.project(from).distanceTo(map.project(to)) < MIN_LABELLED_LINE_PX) return;
    group.addLayer(createTextMarker(line.getBounds().getCenter(), to.distanceLabel, "map-pill"));
    group.addLayer(createTextMarker(from, to.userLabel, "map-pill map-user-label"));
  }

  function draw() {
    group.clearLayers();
    if (userPosition) drawUser(userPosition);
    if (selection) drawSelection(selection);
    if (userPosition && selection) drawDistance(userPosition, selection);
  }

  map.on("zoomend", draw);
  return {
    setUserPosition(nextPosition: MapUserPosition | null) {
      userPosition = nextPosition;
      draw();
    },
    setSelection(nextSelection: MapSelection | null) {
      selection = nextSelection;
      draw();
    },
  };
}
