import * as L from "leaflet";
import type { PMTiles } from "pmtiles";
import { leafletLayer } from "protomaps-leaflet";

import extent from "@/assets/map/extent.json";

import { BASEMAP_COLORS } from "./basemapColors";
import { buildPaintRules } from "./basemapStyle";
import { toLatLngBounds } from "./camera";
import { createPane } from "./panes";
import { createPlaceLabelLayer } from "./placeLabelLayer";
import type { MapTheme } from "./types";

const MAX_HILLSHADE_ZOOM = 10;

/** Terrain has soft edges. At a phone's ratio of 3, it would rasterize nine times the pixels. */
const TERRAIN_PIXEL_RATIO = 1;

export interface BasemapSources {
  archive: PMTiles;
  loadHillshadeUrl: () => Promise<string>;
}

/** The library's type omits that its layer extends `L.GridLayer`. */
type VectorTileLayer = ReturnType<typeof leafletLayer> & L.GridLayer;

/** The image is requested on first use, which a zoomed-in preview never reaches. */
function createHillshade(map: L.Map, loadUrl: BasemapSources["loadHillshadeUrl"]) {
  const pane = createPane(map, "hillshade");
  const group = L.layerGroup().once("add", async () => {
    group.addLayer(L.imageOverlay(await loadUrl(), toLatLngBounds(extent.hillshade), { pane }));
  });

  function updateVisibility() {
    if (map.getZoom() <= MAX_HILLSHADE_ZOOM) group.addTo(map);
    else group.remove();
  }

  return { updateVisibility };
}

/** Continues the sea beyond the archive, where the map would show its background of land. */
function addOuterSeas(map: L.Map) {
  const renderer = L.svg({ pane: createPane(map, "outerSeas"), padding: 0.5 });
  for (const bounds of extent.outerSeas) {
    L.rectangle(toLatLngBounds(bounds), {
      className: "map-sea",
      renderer,
      interactive: false,
    }).addTo(map);
  }
}

export function createBasemapLayer(map: L.Map, { archive, loadHillshadeUrl }: BasemapSources) {
  const placeLabelLayer = createPlaceLabelLayer(map);
  const group = L.layerGroup().addTo(map);
  const hillshade = createHillshade(map, loadHillshadeUrl);

  addOuterSeas(map);

  async function setTheme(theme: MapTheme) {
    const colors = BASEMAP_COLORS[theme];
    const { maxZoom: maxDataZoom } = await archive.getHeader();
    // The map can be destroyed while the header is read.
    if (!map.hasLayer(group)) return;
    const terrain = leafletLayer({
      url: archive,
      maxDataZoom,
      paintRules: buildPaintRules(colors),
      devicePixelRatio: TERRAIN_PIXEL_RATIO,
      updateWhenIdle: false,
    }) as VectorTileLayer;
    group.clearLayers().addLayer(terrain);
    placeLabelLayer.setTileView(terrain.views.get(""));
    // The relief is the largest read and the least needed, so it follows the first tiles.
    terrain.once("load", hillshade.updateVisibility);
    map.on("zoomend", hillshade.updateVisibility);
  }

  return { setTheme };
}
