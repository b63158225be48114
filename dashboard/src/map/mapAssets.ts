import { PMTiles } from "pmtiles";

import basemapUrl from "@/assets/map/basemap.pmtiles?url";
import hillshadeUrl from "@/assets/map/hillshade.webp.bin?url";
import stateGeoJson from "@/assets/map/state.geojson?raw";
import type { MapViewOptions } from "@/map/layers/mapView";

export const MAP_ASSETS: Pick<MapViewOptions, "sources" | "bundledState"> = {
  sources: { archive: new PMTiles(basemapUrl), loadHillshadeUrl: async () => hillshadeUrl },
  bundledState: JSON.parse(stateGeoJson).geometry,
};
