import * as L from "leaflet";

import type { CameraCommand, MapBounds, MapInsets } from "./types";

const STATE_PADDING_PX = 12;
const BOUNDS_PADDING_PX = 56;
const DEFAULT_MAX_FIT_ZOOM = 14;

export function toLatLngBounds({ south, west, north, east }: MapBounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

export function createCamera(map: L.Map, getStateBounds: () => L.LatLngBounds) {
  let insets: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };
  // Reapplied when the size, insets or state change, until the user moves the map.
  let activeCommand: CameraCommand | null = { kind: "fitState" };
  let commandedCenter: L.LatLng | null = null;

  function getCenterOffset(): L.Point {
    return L.point(insets.left - insets.right, insets.top - insets.bottom).divideBy(2);
  }

  function getVisibleCenter(): L.Point {
    return map.getSize().divideBy(2).add(getCenterOffset());
  }

  function centerOn(position: L.LatLngExpression, zoom: number, animate?: boolean) {
    const center = map.project(position, zoom).subtract(getCenterOffset());
    map.setView(map.unproject(center, zoom), zoom, { animate });
  }

  function fitBounds(bounds: L.LatLngBounds, maxPadding: number, maxZoom?: number) {
    const freeSize = map
      .getSize()
      .subtract([insets.left + insets.right, insets.top + insets.bottom]);
    const padding = Math.min(maxPadding, freeSize.x / 4, freeSize.y / 4);
    commandedCenter = bounds.getCenter();
    map.fitBounds(bounds, {
      paddingTopLeft: [insets.left + padding, insets.top + padding],
      paddingBottomRight: [insets.right + padding, insets.bottom + padding],
      maxZoom,
      animate: false,
    });
  }

  /** Only zoom steps are animated: Leaflet drops a view change that arrives during an animation. */
  function move(command: CameraCommand) {
    activeCommand = command;
    switch (command.kind) {
      case "fitState":
        return fitBounds(getStateBounds(), STATE_PADDING_PX);
      case "fitBounds": {
        const maxZoom = command.maxZoom ?? DEFAULT_MAX_FIT_ZOOM;
        return fitBounds(toLatLngBounds(command.bounds), BOUNDS_PADDING_PX, maxZoom);
      }
      case "center":
        commandedCenter = L.latLng(command.position);
        return centerOn(command.position, command.zoom ?? map.getZoom(), false);
      case "zoomIn":
      case "zoomOut":
        activeCommand = null;
        map.setZoomAround(getVisibleCenter(), map.getZoom() + (command.kind === "zoomIn" ? 1 : -1));
    }
  }

  function zoomTo(position: L.LatLngExpression, zoom: number) {
    activeCommand = null;
    centerOn(position, zoom);
  }

  function refresh() {
    if (activeCommand) move(activeCommand);
  }

  function setInsets(nextInsets: MapInsets) {
    insets = nextInsets;
    refresh();
  }

  /** Leaflet's `maxBounds` ignores the insets, and would hide a report filed outside the state. */
  function returnToState() {
    const limits = getStateBounds().pad(0.1);
    if (commandedCenter) limits.extend(commandedCenter.toBounds(50_000));
    const center = map.containerPointToLatLng(getVisibleCenter());
    if (limits.contains(center)) return;
    const lat = Math.min(Math.max(center.lat, limits.getSouth()), limits.getNorth());
    const lng = Math.min(Math.max(center.lng, limits.getWest()), limits.getEast());
    centerOn([lat, lng], map.getZoom(), true);
  }

  L.DomEvent.on(map.getContainer(), "pointerdown wheel keydown", () => (activeCommand = null));
  map.on("dragend", () => map.once("moveend", returnToState));
  map.on("resize", refresh);

  return { move, zoomTo, refresh, setInsets };
}
