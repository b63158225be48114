import * as L from "leaflet";
import type { Static } from "protomaps-leaflet";

import { createPane } from "./panes";

const PIXEL_RATIO = 2;
const PADDING_PX = 32;

type CanvasCenter = Parameters<Static["drawContext"]>[3];

/**
 * Draws place names on one canvas the size of the viewport. Label tiles would rasterize three times
 * as many pixels, and scale their text at fractional zooms.
 */
export function createPlaceLabelLayer(map: L.Map) {
  const pane = createPane(map, "placeLabels");
  const group = L.layerGroup().addTo(map);
  let renderer: Static | null = null;
  let latestView: { bounds: L.Bounds; zoom: number } | null = null;

  async function draw(center: L.LatLng, zoom: number) {
    const centerPoint = map.project(center, zoom);
    const getBounds = (size: L.Point) =>
      L.bounds(centerPoint.subtract(size.divideBy(2)), centerPoint.add(size.divideBy(2)));
    const isDrawn =
      latestView?.zoom === zoom && latestView.bounds.contains(getBounds(map.getSize()));
    if (!renderer || isDrawn) return;

    const size = map.getSize().add([2 * PADDING_PX, 2 * PADDING_PX]);
    const view = { bounds: getBounds(size), zoom };
    latestView = view;
    map.getContainer().ariaBusy = "true";
    const canvas = document.createElement("canvas");
    canvas.width = size.x * PIXEL_RATIO;
    canvas.height = size.y * PIXEL_RATIO;
    const context = canvas.getContext("2d")!;
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    await renderer.drawContext(
      context,
      size.x,
      size.y,
      { x: center.lng, y: center.lat } as CanvasCenter,
      zoom,
    );
    if (view !== latestView) return;

    const corners = [view.bounds.getTopLeft(), view.bounds.getBottomRight()];
    const bounds = L.latLngBounds(corners.map((corner) => map.unproject(corner, zoom)));
    // Of Leaflet's overlays, only this one takes an element; it positions any kind of element.
    group.clearLayers().addLayer(L.svgOverlay(canvas as Element as SVGElement, bounds, { pane }));
    map.getContainer().ariaBusy = "false";
  }

  function drawCurrentView() {
    void draw(map.getCenter(), map.getZoom());
  }

  function setRenderer(nextRenderer: Static) {
    renderer = nextRenderer;
    latestView = null;
    drawCurrentView();
  }

  map.on("zoomanim", ({ center, zoom }) => void draw(center, zoom));
  map.on("moveend", drawCurrentView);
  return { setRenderer };
}
