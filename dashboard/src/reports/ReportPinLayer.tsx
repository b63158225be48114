import { useEffect } from "react";

import type { ReportDetail } from "@/api/types";

import { useMapView } from "../map/mapViewContext";

/** Close enough to place the report, and wide enough to show the nearest villages. */
const REPORT_ZOOM = 10;

/** Draws the report's pin and, if the pin was moved, a dot at the phone's own fix. */
export function ReportPinLayer({ report }: { report: ReportDetail }) {
  const { setPin, setUserPosition, moveCamera } = useMapView();
  const { type, lat, lng, originalLat, originalLng } = report;

  useEffect(() => {
    const hasOriginal = originalLat !== undefined && originalLng !== undefined;
    setPin({ reportType: type, position: { lat, lng }, isEditable: false });
    setUserPosition(hasOriginal ? { lat: originalLat, lng: originalLng, accuracyM: null } : null);
    moveCamera({ kind: "center", position: { lat, lng }, zoom: REPORT_ZOOM });
  }, [setPin, setUserPosition, moveCamera, type, lat, lng, originalLat, originalLng]);

  return null;
}
