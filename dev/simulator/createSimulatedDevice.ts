import type { Clock, Device, LocationProvider, PushNotifier } from "@/device/types";
import { subscribeToValue } from "@/stores/subscribeToValue";

import { createSimulatedPermission, type PhoneStore, recordSystemRequest } from "./phoneState";
import {
  createSimulatedFileStore,
  createSimulatedKeyValueStore,
  type Disk,
} from "./simulatedStorage";

const FIX_INTERVAL_MS = 1000;

/** The parts that differ between a browser and Node. */
export type SimulatorHost = Pick<
  Device,
  | "clock"
  | "computeSha256"
  | "createUuid"
  | "fetch"
  | "images"
  | "logError"
  | "mapAssets"
  | "pickers"
> & { disk: Disk; pushToken: string };

function createSimulatedLocation(phone: PhoneStore, clock: Clock): LocationProvider {
  const addWatches = (count: number) =>
    phone.setState((state) => ({ locationWatchCount: state.locationWatchCount + count }));
  return {
    ...createSimulatedPermission(phone, "locationPermission"),
    isEnabled: async () => phone.getState().isLocationEnabled,
    openLocationSettings: async () => recordSystemRequest(phone, "open location settings"),

    async watchPosition(onFix) {
      function emitFix(): void {
        const { hasFix, lat, lng, accuracyM, isLocationMocked: isMocked } = phone.getState();
        if (hasFix) onFix({ lat, lng, accuracyM, isMocked, timestamp: clock.getTime() });
        cancelTimer = clock.startTimer(emitFix, FIX_INTERVAL_MS);
      }
      let cancelTimer = clock.startTimer(emitFix, 0);
      addWatches(1);
      return () => {
        cancelTimer();
        addWatches(-1);
      };
    },
  };
}

function createFakePushNotifier(phone: PhoneStore, token: string): PushNotifier {
  return {
    ...createSimulatedPermission(phone, "notificationPermission"),
    setChannelNames: async () => {},
    register: async () => ({ token, platform: "android" }),
    onTokenChange: () => () => {},
    listPresentedAlertIds: async () => phone.getState().notifications.map(({ alertId }) => alertId),

    async show(notification) {
      const others = phone
        .getState()
        .notifications.filter(({ alertId }) => alertId !== notification.alertId);
      phone.setState({ notifications: [notification, ...others] });
    },

    onOpen(handler) {
      function deliverTap(): void {
        const { tappedNotification } = phone.getState();
        if (!tappedNotification) return;
        phone.setState({ tappedNotification: null });
        handler(tappedNotification);
      }
      deliverTap();
      return phone.subscribe(deliverTap);
    },
  };
}

/** A `Device` whose behaviour follows the state in `phone`. */
export function createSimulatedDevice(phone: PhoneStore, host: SimulatorHost): Device {
  const { disk, pushToken, ...hostParts } = host;
  const clock: Clock = {
    getTime: () => host.clock.getTime() + phone.getState().clockOffsetMs,
    startTimer: host.clock.startTimer,
  };
  const fetchFromPhone: Device["fetch"] = async (request, init) => {
    if (phone.getState().connectionType === "none") throw new TypeError("the phone is offline");
    return host.fetch(request, init);
  };

  return {
    ...hostParts,
    clock,
    fetch: fetchFromPhone,
    camera: createSimulatedPermission(phone, "cameraPermission"),
    files: createSimulatedFileStore(disk, phone, fetchFromPhone),
    getLanguageCodes: () => [phone.getState().languageCode],
    keyValueStore: createSimulatedKeyValueStore(disk, phone, "keyValue:"),
    secureStore: createSimulatedKeyValueStore(disk, phone, "secure:"),
    location: createSimulatedLocation(phone, clock),
    push: createFakePushNotifier(phone, pushToken),
    lifecycle: {
      isForeground: () => phone.getState().isForeground,
      onChange: (listener) => subscribeToValue(phone, (state) => state.isForeground, listener),
      openAppSettings: async () => recordSystemRequest(phone, "open app settings"),
      restart: async () => recordSystemRequest(phone, "restart"),
    },
    network: {
      getConnectionType: async () => phone.getState().connectionType,
      onChange: (listener) => subscribeToValue(phone, (state) => state.connectionType, listener),
    },
    sharing: {
      shareText: async (text) => recordSystemRequest(phone, `share text: ${text}`),
      openFile: async (uri, mime) => recordSystemRequest(phone, `open ${mime}: ${uri}`),
    },
  };
}
