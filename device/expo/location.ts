import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import type { LocationPermissionStatus, LocationProvider } from "../types";
import { toPermissionStatus } from "./permission";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter would give a stationary user no refinement.
  distanceInterval: 0,
  timeInterval: 1000,
  // The dialog asks for network location, and declining it rejects the watch although GPS works.
  mayShowUserSettingsDialog: false,
};

function toLocationPermissionStatus(
  response: Location.LocationPermissionResponse,
): LocationPermissionStatus {
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return response.granted && isApproximate ? "approximate" : toPermissionStatus(response);
}

export const location: LocationProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toLocationPermissionStatus),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(toLocationPermissionStatus),
  isEnabled: () => Location.hasServicesEnabledAsync(),

  async watchPosition(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp, mocked }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
          isMocked: mocked ?? false,
        }),
      onError,
    );
    return () => subscription.remove();
  },

  async openLocationSettings() {
    if (Platform.OS === "android") {
      await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    } else {
      await Linking.openSettings();
    }
  },
};
