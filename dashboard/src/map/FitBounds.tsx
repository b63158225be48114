import type { LatLngBounds } from "leaflet";
import { useEffect } from "react";

import { useMapView } from "./mapViewContext";

/** The first zoom at which hotspots are not clustered. */
const MAX_ZOOM = 13;

/** Moves the camera whenever the corners of `bounds` change. Undefined shows the state. */
export function FitBounds({ bounds }: { bounds: LatLngBounds | undefined }) {
  const { moveCamera } = useMapView();
  const bbox = bounds?.toBBoxString();

  useEffect(() => {
    if (bbox === undefined) return moveCamera({ kind: "fitState" });
    const [west = 0, south = 0, east = 0, north = 0] = bbox.split(",").map(Number);
    moveCamera({ kind: "fitBounds", bounds: { west, south, east, north }, maxZoom: MAX_ZOOM });
  }, [moveCamera, bbox]);

  return null;
}
