import "leaflet/dist/leaflet.css";
import "./map.css";

import * as L from "leaflet";

import { COLORS } from "@/theme/colors";

import { BASEMAP_COLORS } from "./basemapColors";
import { createBasemapLayer, type BasemapSources } from "./basemapLayer";
import { createBoundaryLayer, getPolygonBounds } from "./boundaryLayer";
import { createCamera } from "./camera";
import { createFireReportLayer } from "./fireReportLayer";
import { addGridLayer } from "./gridLayer";
import { createHotspotLayer } from "./hotspotLayer";
import { createPinLayer } from "./pinLayer";
import { createPositionLayer } from "./positionLayer";
import type { MapConfiguration, MapPolygon, MapPosition } from "./types";

export interface MapViewOptions {
  configuration: MapConfiguration;
  sources: BasemapSources;
  bundledState: MapPolygon;
  onHotspotTap: (hotspotId: string) => void;
  onFireReportTap: (reportId: string) => void;
  onMapTap: (position: MapPosition) => void;
  onPinMove?: (position: MapPosition) => void;
}

export type MapView = ReturnType<typeof createMapView>;

/** Exposes the configuration to map.css. */
function styleContainer(container: HTMLElement, configuration: MapConfiguration) {
  const { theme, insets, isInteractive } = configuration;
  const { cardBackground, info } = COLORS[theme];
  for (const [name, color] of Object.entries({ ...BASEMAP_COLORS[theme], cardBackground, info })) {
    container.style.setProperty(`--map-${name}`, color);
  }
  for (const [edge, inset] of Object.entries(insets)) {
    container.style.setProperty(`--map-inset-${edge}`, `${inset}px`);
  }
  container.classList.add("map-view");
  container.classList.toggle("map-dark", theme === "dark");
  container.classList.toggle("map-static", !isInteractive);
}

/** Builds the map that the app's page and the dashboard share. `container` must have a size. */
export function createMapView(container: HTMLElement, options: MapViewOptions) {
  const { bundledState, onHotspotTap, onFireReportTap } = options;
  let configuration = options.configuration;
  let stateBounds = getPolygonBounds(bundledState);
  let isZooming = false;
  const getLabels = () => configuration.labels;

  const map = L.map(container, {
    minZoom: 5,
    maxZoom: 18,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    bounceAtZoomLimits: false,
    trackResize: false,
  });
  const resizeObserver = new ResizeObserver(() => {
    if (container.clientWidth > 0 && container.clientHeight > 0) map.invalidateSize();
  });
  resizeObserver.observe(container);
  map.on("zoomanim zoomend", ({ type }) => (isZooming = type === "zoomanim"));

  const camera = createCamera(map, () => stateBounds);
  const basemapLayer = createBasemapLayer(map, options.sources);
  const boundaryLayer = createBoundaryLayer(map);
  const attribution = L.DomUtil.create("div", "map-attribution", container);
  L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  addGridLayer(map);
  const { findMarkerNear, ...hotspotLayer } = createHotspotLayer(map, {
    getLabels,
    onHotspotTap,
    onClusterTap: camera.zoomTo,
  });

  map.on("click", ({ latlng }) => {
    const marker = findMarkerNear(latlng);
    if (marker) marker.fire("click");
    else options.onMapTap({ lat: latlng.lat, lng: latlng.lng });
  });

  function applyConfiguration() {
    styleContainer(container, configuration);
    attribution.textContent = configuration.attribution;
    camera.setInsets(configuration.insets);
  }

  applyConfiguration();
  boundaryLayer.setBoundaries(bundledState, null);
  void basemapLayer.setTheme(configuration.theme);

  return {
    map,
    moveCamera: camera.move,
    ...hotspotLayer,
    ...createFireReportLayer(map, { getLabels, onFireReportTap }),
    ...createPinLayer(map, { getLabels, onPinMove: (position) => options.onPinMove?.(position) }),
    ...createPositionLayer(map),

    configure(nextConfiguration: MapConfiguration) {
      const { theme } = nextConfiguration;
      if (theme !== configuration.theme) void basemapLayer.setTheme(theme);
      configuration = nextConfiguration;
      applyConfiguration();
    },

    /** A null `state` selects the bundled outline. */
    setBoundaries(state: MapPolygon | null, division: MapPolygon | null) {
      stateBounds = getPolygonBounds(state ?? bundledState);
      boundaryLayer.setBoundaries(state ?? bundledState, division);
      camera.refresh();
    },

    destroy() {
      resizeObserver.disconnect();
      // Leaflet ends a zoom animation on a timer, which throws once the map is removed.
      if (isZooming) map.once("zoomend", () => setTimeout(() => map.remove()));
      else map.remove();
    },
  };
}
