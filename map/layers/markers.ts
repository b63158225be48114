import * as L from "leaflet";

import { buildPinSvg } from "./markerSvg";
import type { MapReportType } from "./types";

const PIN_ASPECT_RATIO = 9 / 7;

export function createSvgIcon(svg: string, size: number): L.DivIcon {
  return L.divIcon({ html: svg, className: "map-marker", iconSize: [size, size] });
}

export function createPinIcon(reportType: MapReportType, width: number, isMuted = false) {
  const height = Math.round(width * PIN_ASPECT_RATIO);
  return L.divIcon({
    html: buildPinSvg(reportType, isMuted),
    className: "map-marker",
    iconSize: [width, height],
    iconAnchor: [width / 2, height],
  });
}

/** Leaflet gives a marker the button role, but no accessible name and no click on Enter. */
export function createLabelledMarker(
  position: L.LatLngExpression,
  label: string,
  options: L.MarkerOptions,
): L.Marker {
  const marker = L.marker(position, { autoPanOnFocus: false, ...options });
  return marker
    .on("add", () => marker.getElement()?.setAttribute("aria-label", label))
    .on("keypress", ({ originalEvent }) => originalEvent.key === "Enter" && marker.fire("click"));
}

/** Leaflet parses string content as HTML; an element keeps `text` as text. */
export function createTextElement(text: string, className = ""): HTMLElement {
  const element = L.DomUtil.create("span", className);
  element.textContent = text;
  return element;
}

export function createTextMarker(
  position: L.LatLngExpression,
  text: string,
  className: string,
  pane = "tooltipPane",
): L.Marker {
  const html = createTextElement(text, className);
  const icon = L.divIcon({ html, className: "", iconSize: [0, 0] });
  return L.marker(position, { icon, pane, interactive: false, keyboard: false });
}

interface MarkerSetOptions<Item> {
  getKey: (item: Item) => string | number;
  createMarker: (item: Item) => L.Marker;
}

/** Returns a function that shows exactly the given items, and reuses the markers of known keys. */
export function createMarkerSet<Item>(
  map: L.Map,
  { getKey, createMarker }: MarkerSetOptions<Item>,
) {
  let markersByKey = new Map<string | number, L.Marker>();
  return (items: Item[]) => {
    const staleMarkers = markersByKey;
    markersByKey = new Map();
    for (const item of items) {
      const key = getKey(item);
      markersByKey.set(key, staleMarkers.get(key) ?? createMarker(item).addTo(map));
      staleMarkers.delete(key);
    }
    staleMarkers.forEach((marker) => marker.remove());
    return [...markersByKey.values()];
  };
}
