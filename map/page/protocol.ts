/**
 * Messages between the app and the map page, each sent as one JSON string.
 *
 * The page posts `ready` on every load. The app then sends `configure` first, followed by the rest
 * of its state. Every `set*` message replaces the previous value, so resending is always safe.
 */
import type {
  CameraCommand,
  MapConfiguration,
  MapFireReport,
  MapHotspot,
  MapPin,
  MapPolygon,
  MapPosition,
  MapSelection,
  MapUserPosition,
} from "../layers/types";

export type * from "../layers/types";

export type MapAsset = "basemap" | "hillshade" | "stateOutline";

export type AppMessage =
  | { type: "configure"; configuration: MapConfiguration }
  /** A null `state` selects the bundled outline. */
  | { type: "setBoundaries"; state: MapPolygon | null; division: MapPolygon | null }
  /** Chunk 0 starts a new set, and the last chunk draws it. An empty set is one empty chunk. */
  | { type: "setHotspots"; chunkIndex: number; chunkCount: number; hotspots: MapHotspot[] }
  | { type: "setHeatVisible"; isVisible: boolean }
  | { type: "setFireReports"; fireReports: MapFireReport[] }
  | { type: "setUserPosition"; position: MapUserPosition | null }
  | { type: "setPin"; pin: MapPin | null }
  | { type: "setSelection"; selection: MapSelection | null }
  | { type: "moveCamera"; command: CameraCommand }
  /** Answers `readRange`; `base64` is null when the read failed. */
  | { type: "rangeRead"; requestId: number; base64: string | null };

export type PageMessage =
  | { type: "ready" }
  /** A null `length` reads to the end of the asset. A range past the end is truncated. */
  | { type: "readRange"; requestId: number; asset: MapAsset; offset: number; length: number | null }
  | { type: "hotspotTapped"; hotspotId: string }
  | { type: "fireReportTapped"; reportId: string }
  | { type: "pinMoved"; position: MapPosition }
  | { type: "mapTapped"; position: MapPosition };
