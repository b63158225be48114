import type { Layer } from "leaflet";
import { createContext, use, useEffect } from "react";

import type { MapView } from "@/map/layers/mapView";

export const MapViewContext = createContext<MapView | null>(null);

export function useMapView(): MapView {
  const mapView = use(MapViewContext);
  if (!mapView) throw new Error("useMapView must be called below MapCanvas");
  return mapView;
}

/** Keeps a memoized Leaflet layer on the map while the component is mounted. */
export function useLeafletLayer(layer: Layer) {
  const { map } = useMapView();
  useEffect(() => {
    map.addLayer(layer);
    return () => void map.removeLayer(layer);
  }, [map, layer]);
}
