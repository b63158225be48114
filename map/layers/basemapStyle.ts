/** Drawing rules for the Protomaps basemap schema: the bundled archive and full OSM extracts. */
import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  GeomType,
  GroupSymbolizer,
  LineLabelSymbolizer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
  TextPlacements,
  exp,
  linear,
  type Feature,
  type Filter,
  type LabelRule,
  type PaintRule,
} from "protomaps-leaflet";

import type { BasemapColors } from "./basemapColors";

const FONT_FAMILY = "Roboto, system-ui, sans-serif";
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

function buildLocalityRule(colors: BasemapColors, isMajor: boolean): LabelRule {
  const fill = isMajor ? colors.text : colors.minorText;
  const dot = new CircleSymbolizer({
    radius: isMajor ? 2.6 : 1.6,
    fill,
    stroke: colors.halo,
    width: 1,
  });
  const name = new OffsetTextSymbolizer({
    font: isMajor ? `600 12px ${FONT_FAMILY}` : `400 11.5px ${FONT_FAMILY}`,
    fill,
    stroke: colors.halo,
    width: 1.5,
    offsetX: 6,
    placements: [TextPlacements.E],
  });
  return {
    dataLayer: "places",
    filter: (zoom, { props }) =>
      props.kind === "locality" &&
      zoom >= Number(props.min_zoom) &&
      ["city", "town"].includes(String(props.kind_detail)) === isMajor,
    sort: (first, second) => Number(first.min_zoom) - Number(second.min_zoom),
    symbolizer: new Padding(isMajor ? 3 : 8, new GroupSymbolizer([dot, name])),
  };
}

export function buildLabelRules(colors: BasemapColors): LabelRule[] {
  const minorText = { fill: colors.minorText, stroke: colors.halo, width: 1 };
  const areaName = new CenteredTextSymbolizer({
    ...minorText,
    font: `600 10px ${FONT_FAMILY}`,
    textTransform: "uppercase",
    letterSpacing: 1.4,
    lineHeight: 1.6,
    maxLineChars: 8,
  });
  return [
    buildLocalityRule(colors, true),
    { dataLayer: "places", filter: matchKind("region"), maxzoom: 8, symbolizer: areaName },
    {
      dataLayer: "places",
      filter: matchKind("county"),
      minzoom: 8,
      maxzoom: 9,
      symbolizer: areaName,
    },
    buildLocalityRule(colors, false),
    {
      dataLayer: "water",
      filter: (_zoom, feature) => feature.geomType === GeomType.Point,
      symbolizer: new CenteredTextSymbolizer({
        font: `italic 400 13px ${FONT_FAMILY}`,
        fill: colors.waterText,
        letterSpacing: 1,
      }),
    },
    {
      dataLayer: "roads",
      filter: matchKind("highway", "major_road"),
      minzoom: 13,
      symbolizer: new LineLabelSymbolizer({ ...minorText, font: `400 11px ${FONT_FAMILY}` }),
    },
  ];
}
