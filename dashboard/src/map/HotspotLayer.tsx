import { useEffect } from "react";

import type { Hotspot } from "@/api/types";
import { getAgeBand, toMapHotspot } from "@/domain/hotspot";

import { HotspotCard } from "./HotspotCard";
import { useMapView } from "./mapViewContext";

/** The height at the bottom of the map that the details card can cover. */
const CARD_CLEARANCE_PX = 300;

interface HotspotLayerProps {
  hotspots: Hotspot[] | undefined;
  selectedId: string | undefined;
  onDeselect: () => void;
}

export function HotspotLayer({ hotspots, selectedId, onDeselect }: HotspotLayerProps) {
  const { map, setHotspots, setSelection } = useMapView();
  const selectedHotspot = hotspots?.find(({ id }) => id === selectedId);

  useEffect(() => {
    const now = Date.now();
    setHotspots(hotspots?.map((hotspot) => toMapHotspot(hotspot, now)) ?? []);
  }, [setHotspots, hotspots]);

  useEffect(() => {
    if (!selectedHotspot) return setSelection(null);
    const ageBand = getAgeBand(selectedHotspot.acquiredAt, Date.now());
    setSelection({ ...selectedHotspot, ageBand, distanceLabel: null, userLabel: "" });
    map.panInside(selectedHotspot, { paddingBottomRight: [0, CARD_CLEARANCE_PX] });
  }, [map, setSelection, selectedHotspot]);

  return selectedHotspot && <HotspotCard hotspot={selectedHotspot} onClose={onDeselect} />;
}
