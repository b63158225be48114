/**
 * Place names as DOM elements. The tile renderer's own labels cost several times more: it measures
 * every name in a tile, visible or not, and rasterizes them on the main thread.
 */
import * as L from "leaflet";
import { GeomType, type Feature, type PreparedTile, type View } from "protomaps-leaflet";

import { createMarkerSet, createTextMarker } from "./markers";
import { createPane } from "./panes";

const LABEL_HEIGHT_PX = 18;

/** Most important first. The widths are estimates for the fonts in map.css, with a margin. */
const LABEL_STYLES = [
  { name: "town", characterWidth: 7, isCentered: false },
  { name: "area", characterWidth: 9, isCentered: true },
  { name: "village", characterWidth: 7.5, isCentered: false },
  { name: "water", characterWidth: 8, isCentered: true },
] as const;

type LabelStyle = (typeof LABEL_STYLES)[number];

interface PlaceLabel {
  text: string;
  position: L.LatLng;
  style: LabelStyle;
  minZoom: number;
}

function getStyleName({ props }: Feature, zoom: number): LabelStyle["name"] | undefined {
  switch (props.kind) {
    case "locality":
      if (zoom < Number(props.min_zoom)) return undefined;
      return props.kind_detail === "city" || props.kind_detail === "town" ? "town" : "village";
    case "region":
      return zoom <= 8 ? "area" : undefined;
    case "county":
      return zoom === 8 || zoom === 9 ? "area" : undefined;
  }
}

function listTileLabels(tile: PreparedTile): PlaceLabel[] {
  return ["places", "water"].flatMap((layerName) =>
    (tile.data.get(layerName) ?? []).flatMap((feature) => {
      const { props, geom, geomType } = feature;
      const styleName = layerName === "water" ? "water" : getStyleName(feature, tile.z);
      const style = LABEL_STYLES.find(({ name }) => name === styleName);
      const anchor = geom[0]?.[0];
      if (geomType !== GeomType.Point || !anchor || !style || !props.name) return [];
      const { x, y } = anchor.mult(tile.scale).add(tile.origin);
      const position = L.CRS.EPSG3857.pointToLatLng(L.point(x, y), tile.z);
      return { text: String(props.name), position, style, minZoom: Number(props.min_zoom ?? 0) };
    }),
  );
}

/** Keeps the labels in the viewport that overlap no more important one. */
function selectLabels(map: L.Map, labels: PlaceLabel[]): PlaceLabel[] {
  const viewport = map.getPixelBounds();
  const occupiedBoxes: L.Bounds[] = [];
  const getRank = ({ style, minZoom }: PlaceLabel) => LABEL_STYLES.indexOf(style) * 100 + minZoom;
  return labels
    .sort((first, second) => getRank(first) - getRank(second))
    .filter(({ text, position, style }) => {
      const width = (text.length + 2) * style.characterWidth;
      const topLeft = map
        .project(position)
        .subtract([style.isCentered ? width / 2 : 0, LABEL_HEIGHT_PX / 2]);
      const box = L.bounds(topLeft, topLeft.add([width, LABEL_HEIGHT_PX]));
      if (!box.overlaps(viewport) || occupiedBoxes.some((other) => other.overlaps(box)))
        return false;
      occupiedBoxes.push(box);
      return true;
    });
}

export function createPlaceLabelLayer(map: L.Map) {
  const pane = createPane(map, "placeLabels");
  const setLabels = createMarkerSet<PlaceLabel>(map, {
    getKey: ({ text, position }) => `${text} ${position}`,
    createMarker: ({ text, position, style }) =>
      createTextMarker(position, text, `map-place map-place-${style.name}`, pane),
  });
  let tileView: View | null = null;
  let latestDrawId = 0;

  async function draw() {
    if (!tileView) return;
    const drawId = ++latestDrawId;
    // The zoom of the terrain's tiles, which are then in the cache already.
    const zoom = Math.round(map.getZoom());
    const { x: minX, y: minY } = map.project(map.getBounds().getNorthWest(), zoom);
    const { x: maxX, y: maxY } = map.project(map.getBounds().getSouthEast(), zoom);
    // A failed read leaves its area without names; the terrain layer logs the error.
    const tiles = await tileView.getBbox(zoom, { minX, minY, maxX, maxY }).catch(() => []);
    if (drawId === latestDrawId) setLabels(selectLabels(map, tiles.flatMap(listTileLabels)));
  }

  function setTileView(nextTileView: View) {
    tileView = nextTileView;
    void draw();
  }

  map.on("moveend", draw);
  map.on("unload", () => latestDrawId++);
  return { setTileView };
}
