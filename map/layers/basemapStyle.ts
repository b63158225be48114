/** Drawing rules for the Protomaps basemap schema: the bundled archive and full OSM extracts. */
import {
  GeomType,
  LineSymbolizer,
  PolygonSymbolizer,
  exp,
  linear,
  type Feature,
  type Filter,
  type PaintRule,
} from "protomaps-leaflet";

import type { BasemapColors } from "./basemapColors";

const WOODLAND_KINDS = [
  "forest",
  "wood",
  "nature_reserve",
  "national_park",
  "protected_area",
  "park",
];

const getGeneralizedOpacity = linear([
  [11, 1],
  [14, 0.4],
]);

function matchKind(...kinds: string[]): Filter {
  return (_zoom, feature) => kinds.includes(String(feature.props.kind));
}

/** Generalized shorelines are hundreds of metres off, so they fade as the map zooms in. */
function getWaterOpacity(zoom: number, feature?: Feature): number {
  return feature?.props.is_generalized ? getGeneralizedOpacity(zoom) : 1;
}

function buildRoadRules(colors: BasemapColors): PaintRule[] {
  const roadClasses = [
    { kind: "minor_road", color: colors.road, firstZoom: 11, maxWidth: 7 },
    { kind: "major_road", color: colors.road, firstZoom: 7, maxWidth: 11 },
    { kind: "highway", color: colors.highway, firstZoom: 4, maxWidth: 13 },
  ];
  const buildRules = (casingWidth: number) =>
    roadClasses.map(({ kind, color, firstZoom, maxWidth }) => ({
      dataLayer: "roads",
      filter: matchKind(kind),
      symbolizer: new LineSymbolizer({
        color: casingWidth > 0 ? colors.roadCasing : color,
        width: exp(1.6, [
          [firstZoom, 0.6 + casingWidth],
          [18, maxWidth + casingWidth],
        ]),
      }),
    }));
  const pathRule = {
    dataLayer: "roads",
    filter: matchKind("path", "rail"),
    symbolizer: new LineSymbolizer({ color: colors.minorText, width: 0.6, opacity: 0.5 }),
  };
  return [pathRule, ...buildRules(1.2), ...buildRules(0)];
}

export function buildPaintRules(colors: BasemapColors): PaintRule[] {
  return [
    {
      dataLayer: "landcover",
      filter: matchKind("forest"),
      symbolizer: new PolygonSymbolizer({
        fill: colors.forest,
        opacity: linear([
          [8, 0.15],
          [10, 0.075],
        ]),
      }),
    },
    {
      dataLayer: "landuse",
      filter: matchKind(...WOODLAND_KINDS),
      symbolizer: new PolygonSymbolizer({ fill: colors.forest, opacity: 0.25 }),
    },
    {
      dataLayer: "water",
      filter: (_zoom, feature) => feature.geomType === GeomType.Polygon,
      symbolizer: new PolygonSymbolizer({ fill: colors.water, opacity: getWaterOpacity }),
    },
    {
      dataLayer: "water",
      filter: (_zoom, feature) => feature.geomType === GeomType.Line,
      symbolizer: new LineSymbolizer({
        color: colors.river,
        opacity: getWaterOpacity,
        width: linear([
          [6, 0.5],
          [12, 2],
        ]),
      }),
    },
    ...buildRoadRules(colors),
  ];
}
