import * as L from "leaflet";

import { createLabelledMarker, createPinIcon } from "./markers";
import type { MapFireReport, MapLabels } from "./types";

const OPEN_PIN_WIDTH_PX = 28;
const CLOSED_PIN_WIDTH_PX = 20;

interface FireReportLayerOptions {
  getLabels: () => MapLabels;
  onFireReportTap: (reportId: string) => void;
}

export function createFireReportLayer(map: L.Map, options: FireReportLayerOptions) {
  const group = L.layerGroup().addTo(map);

  function setFireReports(fireReports: MapFireReport[]) {
    group.clearLayers();
    for (const { id, lat, lng, isClosed } of fireReports) {
      const marker = createLabelledMarker([lat, lng], options.getLabels().fireReport, {
        icon: createPinIcon("fire", isClosed ? CLOSED_PIN_WIDTH_PX : OPEN_PIN_WIDTH_PX, isClosed),
        zIndexOffset: isClosed ? -1000 : 1000,
      });
      group.addLayer(marker.on("click", () => options.onFireReportTap(id)));
    }
  }

  return { setFireReports };
}
