import { createStore } from "zustand/vanilla";

import type {
  ConnectionType,
  LocalNotification,
  LocationPermissionStatus,
  NotificationData,
  PermissionStatus,
} from "@/device/types";
import { MEGABYTE } from "@/utils/formatNumber";

/** The conditions of a simulated phone, which the preview's control panel and the tests change. */
export interface PhoneState {
  connectionType: ConnectionType;
  isForeground: boolean;
  languageCode: string;
  freeBytes: number;
  clockOffsetMs: number;
  locationPermission: LocationPermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isLocationEnabled: boolean;
  hasFix: boolean;
  lat: number;
  lng: number;
  accuracyM: number;
  isLocationMocked: boolean;
  locationWatchCount: number;
  notifications: LocalNotification[];
  /** A tap that the app has not handled yet. */
  tappedNotification: NotificationData | null;
  /** What the app has asked of the system, such as sharing a text. */
  systemRequests: string[];
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  connectionType: "cellular",
  isForeground: true,
  languageCode: "en",
  freeBytes: 8192 * MEGABYTE,
  clockOffsetMs: 0,
  locationPermission: "granted",
  cameraPermission: "granted",
  notificationPermission: "granted",
  isLocationEnabled: true,
  hasFix: true,
  lat: 21.51082,
  lng: 83.95666,
  accuracyM: 8,
  isLocationMocked: false,
  locationWatchCount: 0,
  notifications: [],
  tappedNotification: null,
  systemRequests: [],
};

export type PhoneStore = ReturnType<typeof createPhoneStore>;

export function createPhoneStore(initialState: Partial<PhoneState> = {}) {
  return createStore<PhoneState>(() => ({ ...DEFAULT_PHONE_STATE, ...initialState }));
}

export function recordSystemRequest(phone: PhoneStore, request: string): void {
  phone.setState(({ systemRequests }) => ({ systemRequests: [...systemRequests, request] }));
}

export function tapNotification(phone: PhoneStore, notification: LocalNotification): void {
  phone.setState(({ notifications }) => ({
    isForeground: true,
    notifications: notifications.filter((other) => other !== notification),
    tappedNotification: notification.data,
  }));
}

type PermissionName = "locationPermission" | "cameraPermission" | "notificationPermission";

/** The simulated user accepts the first prompt and leaves any later status as it is. */
export function createSimulatedPermission<Name extends PermissionName>(
  phone: PhoneStore,
  name: Name,
) {
  return {
    getPermission: async () => phone.getState()[name],
    async requestPermission() {
      if (phone.getState()[name] === "undetermined") phone.setState({ [name]: "granted" });
      return phone.getState()[name];
    },
  };
}
