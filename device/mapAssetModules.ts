export const MAP_ASSET_MODULES = {
  basemap: require("@/assets/map/basemap.pmtiles"),
  hillshade: require("@/assets/map/hillshade.webp.bin"),
  stateOutline: require("@/assets/map/state.geojson"),
};
