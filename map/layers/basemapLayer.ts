import * as L from "leaflet";
import type { PMTiles } from "pmtiles";
import { leafletLayer, type LeafletLayerOptions } from "protomaps-leaflet";

import hillshadeBounds from "@/assets/map/hillshade.json";

import { BASEMAP_COLORS } from "./basemapColors";
import { buildLabelRules, buildPaintRules } from "./basemapStyle";
import { toLatLngBounds } from "./camera";
import { createPane } from "./panes";
import type { MapTheme } from "./types";

const MAX_HILLSHADE_ZOOM = 10;

// Fixed canvas resolutions: text must be sharp, while a phone's 3x fills would cost four times more.
const TERRAIN_PIXEL_RATIO = 1.5;
const LABEL_PIXEL_RATIO = 2;

export interface BasemapSources {
  archive: PMTiles;
  loadHillshadeUrl: () => Promise<string>;
}

type VectorTileLayer = ReturnType<typeof leafletLayer> & L.GridLayer;

/** The library's type omits that its layer extends `L.GridLayer`. */
function createVectorTileLayer(options: LeafletLayerOptions): VectorTileLayer {
  return leafletLayer({ attribution: "", updateWhenIdle: false, ...options }) as VectorTileLayer;
}

/** The image is requested on first use, which a zoomed-in preview never reaches. */
function createHillshade(map: L.Map, loadUrl: BasemapSources["loadHillshadeUrl"]) {
  const pane = createPane(map, "hillshade");
  const group = L.layerGroup().once("add", async () => {
    group.addLayer(L.imageOverlay(await loadUrl(), toLatLngBounds(hillshadeBounds), { pane }));
  });

  function updateVisibility() {
    if (map.getZoom() <= MAX_HILLSHADE_ZOOM) group.addTo(map);
    else group.remove();
  }

  return { updateVisibility };
}

export function createBasemapLayer(map: L.Map, { archive, loadHillshadeUrl }: BasemapSources) {
  const labelPane = createPane(map, "placeLabels");
  const group = L.layerGroup().addTo(map);
  const hillshade = createHillshade(map, loadHillshadeUrl);

  async function setTheme(theme: MapTheme) {
    const colors = BASEMAP_COLORS[theme];
    const source = { url: archive, maxDataZoom: (await archive.getHeader()).maxZoom };
    // The map can be destroyed while the header is read.
    if (!map.hasLayer(group)) return;
    const terrain = createVectorTileLayer({
      ...source,
      paintRules: buildPaintRules(colors),
      devicePixelRatio: TERRAIN_PIXEL_RATIO,
    });
    const labels = createVectorTileLayer({
      ...source,
      labelRules: buildLabelRules(colors),
      devicePixelRatio: LABEL_PIXEL_RATIO,
      pane: labelPane,
    });
    // One tile cache for both layers, so that each tile is read and decoded once.
    labels.views = terrain.views;
    group.clearLayers().addLayer(terrain).addLayer(labels);
    hillshade.updateVisibility();
    map.on("zoomend", hillshade.updateVisibility);
  }

  return { setTheme };
}
