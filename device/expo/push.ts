import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushNotifier, PushToken } from "../types";
import { toPermissionStatus } from "./permission";

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: type === "ios" ? "ios" : "android" };
}

// No notification handler is set, so the system hides a push while the app is open. The app's own
// banner shows the alert instead, once.
export const push: PushNotifier = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),
  register: () => Notifications.getDevicePushTokenAsync().then(toPushToken),

  async setChannelNames(names) {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync("fire-alerts", {
      name: names["fire-alerts"],
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync("report-updates", {
      name: names["report-updates"],
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    let handledIdentifier: string | undefined;
    // The launching tap can arrive both as the last response and through the listener.
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      if (!request || request.identifier === handledIdentifier) return;
      handledIdentifier = request.identifier;
      Notifications.clearLastNotificationResponse();
      handler(request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async show({ alertId, channelId, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      // The server's push for the same alert has this tag too, so one replaces the other.
      identifier: alertId,
      content: { title, body, data, sound: true },
      trigger: { channelId },
    });
  },

  async listPresentedAlertIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    // Android exposes no data of a push that the system presented, only a URL with its tag.
    return notifications.map(
      ({ request: { identifier } }) =>
        new URLSearchParams(identifier.split("?")[1]).get("tag") ?? identifier,
    );
  },
};
