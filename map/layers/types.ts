export type MapTheme = "light" | "dark";

export type MapReportType = "wildlife" | "seizure" | "fire";

export interface MapPosition {
  lat: number;
  lng: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Pixels along each edge of the map that floating controls cover. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A GeoJSON geometry; positions are `[lng, lat]`. */
export type MapPolygon =
  | { type: "Polygon"; coordinates: number[][][] }
  | { type: "MultiPolygon"; coordinates: number[][][][] };

export type HotspotAgeBand = "under6h" | "under24h" | "under72h" | "older";

export type HotspotVerification = "none" | "confirmed" | "dismissed";

/** A tuple, because a peak week of 20,000 hotspots crosses the WebView bridge as JSON. */
export type MapHotspot = [
  id: string,
  lat: number,
  lng: number,
  ageBand: HotspotAgeBand,
  isPersistent: boolean,
  verification: HotspotVerification,
];

export interface MapFireReport extends MapPosition {
  id: string;
  isClosed: boolean;
}

export interface MapUserPosition extends MapPosition {
  accuracyM: number | null;
}

export interface MapPin {
  reportType: MapReportType;
  /** Null until the user sets the pin by hand. */
  position: MapPosition | null;
  /** An editable pin can be dragged, and a tap on the map moves it. */
  isEditable: boolean;
}

export interface MapSelection extends MapPosition {
  ageBand: HotspotAgeBand;
  /** Drawn on the line to the user's position; null draws no line. */
  distanceLabel: string | null;
  /** Drawn below the user's position. */
  userLabel: string;
}

/** Accessible names of the markers, in the reader's language. */
export interface MapLabels {
  hotspot: string;
  /** The count follows it: "Hotspots: 23". */
  cluster: string;
  fireReport: string;
  pin: string;
}

export interface MapConfiguration {
  theme: MapTheme;
  /** False for a static preview: no gestures, scale bar or grid labels. */
  isInteractive: boolean;
  /** Camera commands, the scale bar and the attribution stay inside the insets. */
  insets: MapInsets;
  /** An empty string hides the attribution. */
  attribution: string;
  labels: MapLabels;
}

/** The page shows the whole state until the first command or gesture. */
export type CameraCommand =
  | { kind: "fitState" }
  | { kind: "fitBounds"; bounds: MapBounds; maxZoom?: number }
  /** Without `zoom`, the current zoom is kept. */
  | { kind: "center"; position: MapPosition; zoom?: number }
  | { kind: "zoomIn" }
  | { kind: "zoomOut" };
