import { ActionIcon, Stack } from "@mantine/core";
import { useEffect } from "react";
import { IoAdd, IoRemove } from "react-icons/io5";

import { t } from "../i18n";
import { MapOverlay } from "./MapOverlay";
import { useMapView } from "./mapViewContext";

const CONTROLS = [
  { kind: "zoomIn", icon: IoAdd },
  { kind: "zoomOut", icon: IoRemove },
] as const;

export function ZoomControls() {
  const { map, moveCamera } = useMapView();

  // The wheel scrolls the page until the map is clicked.
  useEffect(() => {
    const toggleWheelZoom = ({ type }: { type: string }) =>
      type === "focus" ? map.scrollWheelZoom.enable() : map.scrollWheelZoom.disable();
    map.scrollWheelZoom.disable();
    map.on("focus blur", toggleWheelZoom);
    return () => void map.off("focus blur", toggleWheelZoom);
  }, [map]);

  return (
    <MapOverlay right={16} bottom={32} bdrs={22}>
      <Stack gap={0}>
        {CONTROLS.map(({ kind, icon: Icon }) => (
          <ActionIcon
            key={kind}
            variant="subtle"
            color="neutral"
            size={44}
            radius="50%"
            aria-label={t(`map.${kind}`)}
            onClick={() => moveCamera({ kind })}
          >
            <Icon size={22} />
          </ActionIcon>
        ))}
      </Stack>
    </MapOverlay>
  );
}
