import AsyncStorage from "@react-native-async-storage/async-storage";
import { Camera } from "expo-camera";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import { systemClock } from "../systemClock";
import type { Device, DeviceViews } from "../types";
import { ExpoCamera } from "./ExpoCamera";
import { ExpoWebView } from "./ExpoWebView";
import { files } from "./files";
import { images } from "./images";
import { lifecycle } from "./lifecycle";
import { location } from "./location";
import { mapAssets } from "./mapAssets";
import { network } from "./network";
import { toPermissionStatus } from "./permission";
import { pickers } from "./pickers";
import { push } from "./push";
import { secureStore } from "./secureStore";
import { sharing } from "./sharing";

export const expoDevice: Device = {
  camera: {
    getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  },
  clock: systemClock,
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  createUuid: randomUUID,
  fetch: (request, init) => fetch(request, init),
  files,
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  images,
  keyValueStore: AsyncStorage,
  lifecycle,
  location,
  logError: (message, error) => console.warn(message, error),
  mapAssets,
  network,
  pickers,
  push,
  secureStore,
  sharing,
};

export const expoViews: DeviceViews = { Camera: ExpoCamera, WebView: ExpoWebView };
