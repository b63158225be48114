import "./page.css";

import { createMapView, type MapView } from "../layers/mapView";
import { createAssetReader } from "./assetReader";
import { addAppListener, postToApp } from "./bridge";
import type { AppMessage, MapConfiguration, MapHotspot, MapPolygon } from "./protocol";

const container = document.body.appendChild(document.createElement("main"));
const assetReader = createAssetReader();
let bundledState: MapPolygon;
let mapView: MapView | null = null;
let receivedHotspots: MapHotspot[] = [];

function createPageMapView(configuration: MapConfiguration): MapView {
  return createMapView(container, {
    configuration,
    sources: assetReader.sources,
    bundledState,
    onHotspotTap: (hotspotId) => postToApp({ type: "hotspotTapped", hotspotId }),
    onFireReportTap: (reportId) => postToApp({ type: "fireReportTapped", reportId }),
    onPinMove: (position) => postToApp({ type: "pinMoved", position }),
    onMapTap: (position) => postToApp({ type: "mapTapped", position }),
  });
}

function applyMessage(view: MapView, message: AppMessage) {
  switch (message.type) {
    case "configure":
      return view.configure(message.configuration);
    case "setBoundaries":
      return view.setBoundaries(message.state, message.division);
    case "setHotspots":
      if (message.chunkIndex === 0) receivedHotspots = [];
      receivedHotspots = receivedHotspots.concat(message.hotspots);
      if (message.chunkIndex === message.chunkCount - 1) view.setHotspots(receivedHotspots);
      return;
    case "setHeatVisible":
      return view.setHeatVisible(message.isVisible);
    case "setFireReports":
      return view.setFireReports(message.fireReports);
    case "setUserPosition":
      return view.setUserPosition(message.position);
    case "setPin":
      return view.setPin(message.pin);
    case "setSelection":
      return view.setSelection(message.selection);
    case "moveCamera":
      return view.moveCamera(message.command);
  }
}

addAppListener((message) => {
  if (message.type === "rangeRead") assetReader.completeRead(message.requestId, message.base64);
  else if (mapView) applyMessage(mapView, message);
  else if (message.type === "configure") mapView = createPageMapView(message.configuration);
  else throw new Error(`message "${message.type}" arrived before "configure"`);
});

// A WebView loads before it is laid out, and Leaflet cannot fit bounds into a size of zero.
const sizeObserver = new ResizeObserver(async () => {
  if (container.clientWidth === 0 || container.clientHeight === 0) return;
  sizeObserver.disconnect();
  bundledState = await assetReader.readStateOutline();
  postToApp({ type: "ready" });
});
sizeObserver.observe(container);
