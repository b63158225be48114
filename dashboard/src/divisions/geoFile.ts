export const GEO_FILE_PICKER_PROPS = {
  label: "GeoJSON or KML file",
  accept: ".geojson,.json,.kml",
};
