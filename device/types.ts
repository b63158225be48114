import type { ComponentType, Ref } from "react";

import type { ExifTags } from "@/domain/exif";
import type { LocationFix } from "@/domain/location";
import type { ImageSize } from "@/domain/photo";
import type { MapAsset } from "@/map/page/protocol";

export type Unsubscribe = () => void;

/** "blocked" means that only the system settings can grant the permission. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Permission<Status = PermissionStatus> {
  getPermission(): Promise<Status>;
  requestPermission(): Promise<Status>;
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  getTime(): number;
  /** Independent of changes to the wall clock. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface EnumerableKeyValueStore extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  mime: string;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Every `path` is relative to the document directory, whose location changes across iOS updates. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Moves a temporary file, such as a picker's result, into the document directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** A failed write leaves the previous content intact. */
  writeText(path: string, text: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Removes a camera's or picker's result. */
  removeTemporaryFile(uri: string): Promise<void>;
  /** Returns an empty array when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  getFreeBytes(): number | null;
  /** Sends a multipart PUT with the part `file`. Resolves for every HTTP status. */
  upload(path: string, request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Returns the URI of a temporary file. Rejects unless the status is 2xx. */
  download(request: DownloadRequest): Promise<string>;
}

export type LocationPermissionStatus = PermissionStatus | "approximate";

export interface LocationProvider extends Permission<LocationPermissionStatus> {
  isEnabled(): Promise<boolean>;
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Promise<Unsubscribe>;
  openLocationSettings(): Promise<void>;
}

export type ConnectionType = "none" | "cellular" | "wifi";

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  onChange(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  restart(): Promise<void>;
}

export interface PickedImage {
  uri: string;
  exif: ExifTags | null;
}

export interface PickedDocument {
  uri: string;
  name: string;
  bytes?: number;
}

export interface Pickers {
  pickImages(limit: number): Promise<PickedImage[]>;
  /** Returns the images that were picked while Android had destroyed the activity. */
  getPendingImages(): Promise<PickedImage[]>;
  pickPdf(): Promise<PickedDocument | null>;
}

export interface JpegOptions {
  /** Receives the upright size. Null keeps the size. */
  getTargetSize(size: ImageSize): ImageSize | null;
  quality: number;
}

export interface ImageProcessor {
  /** Returns the URI of a temporary, upright JPEG without metadata. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
}

export interface PushToken {
  token: string;
  platform: "android" | "ios";
}

export type NotificationChannelId = "fire-alerts" | "report-updates";

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  alertId: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  data: NotificationData;
}

export interface PushNotifier extends Permission {
  /** Android 13 shows the permission prompt only after a channel exists. */
  setChannelNames(names: Record<NotificationChannelId, string>): Promise<void>;
  register(): Promise<PushToken>;
  onTokenChange(listener: (token: PushToken) => void): Unsubscribe;
  /** Also reports the tap that launched the app. */
  onOpen(handler: (data: NotificationData) => void): Unsubscribe;
  show(notification: LocalNotification): Promise<void>;
  /** Returns the alert ids of the notifications in the system tray. */
  listPresentedAlertIds(): Promise<string[]>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  openFile(uri: string, mime: string): Promise<void>;
}

export interface MapAssets {
  /** A null `length` reads to the end. A range past the end is truncated. */
  readRange(asset: MapAsset, offset: number, length: number | null): Promise<Uint8Array>;
}

/** Everything that needs the hardware or the operating system. */
export interface Device {
  camera: Permission;
  clock: Clock;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  createUuid(): string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  files: FileStore;
  /** Returns the user's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
  images: ImageProcessor;
  keyValueStore: EnumerableKeyValueStore;
  lifecycle: Lifecycle;
  location: LocationProvider;
  logError(message: string, error: unknown): void;
  mapAssets: MapAssets;
  network: NetworkMonitor;
  pickers: Pickers;
  push: PushNotifier;
  secureStore: KeyValueStore;
  sharing: Sharing;
}

export interface CameraHandle {
  /** Returns the URI of a temporary image. */
  takePhoto(): Promise<string>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface WebViewHandle {
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  onMessage(message: string): void;
  /** The operating system ended the page's process; the view must be mounted again. */
  onTerminate(): void;
}

export interface DeviceViews {
  Camera: ComponentType<CameraProps>;
  WebView: ComponentType<WebViewProps>;
}
