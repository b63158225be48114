import type {
  AppMessage,
  CameraCommand,
  MapConfiguration,
  MapFireReport,
  MapHotspot,
  MapPin,
  MapPolygon,
  MapSelection,
  MapUserPosition,
} from "@/map/page/protocol";

// A WebView can drop a very large message.
const HOTSPOT_CHUNK_SIZE = 5000;

/** What the page draws. A change of a value's identity sends it again. */
export interface MapContent {
  boundaries?: { state: MapPolygon | null; division: MapPolygon | null };
  hotspots?: MapHotspot[];
  isHeatVisible?: boolean;
  fireReports?: MapFireReport[];
  userPosition?: MapUserPosition | null;
  pin?: MapPin;
  selection?: MapSelection;
  camera?: CameraCommand;
}

type MessageBuilders = { [Key in keyof MapContent]-?: (value: MapContent[Key]) => AppMessage[] };

export function buildConfigureMessages(configuration: MapConfiguration): AppMessage[] {
  return [{ type: "configure", configuration }];
}

export const MESSAGE_BUILDERS: MessageBuilders = {
  boundaries: (boundaries) => (boundaries ? [{ type: "setBoundaries", ...boundaries }] : []),
  isHeatVisible: (isVisible = false) => [{ type: "setHeatVisible", isVisible }],
  fireReports: (fireReports = []) => [{ type: "setFireReports", fireReports }],
  userPosition: (position) => [{ type: "setUserPosition", position: position ?? null }],
  pin: (pin) => [{ type: "setPin", pin: pin ?? null }],
  selection: (selection) => [{ type: "setSelection", selection: selection ?? null }],
  camera: (command) => (command ? [{ type: "moveCamera", command }] : []),

  hotspots(hotspots = []) {
    const chunkCount = Math.max(1, Math.ceil(hotspots.length / HOTSPOT_CHUNK_SIZE));
    return Array.from({ length: chunkCount }, (_, chunkIndex) => {
      const start = chunkIndex * HOTSPOT_CHUNK_SIZE;
      return {
        type: "setHotspots",
        chunkIndex,
        chunkCount,
        hotspots: hotspots.slice(start, start + HOTSPOT_CHUNK_SIZE),
      };
    });
  },
};
