import type { LocalNotification } from "@/device/types";

const POLL_INTERVAL_MS = 2000;

interface StubPush {
  notification: { title: string; body: string };
  data: { alertId: string };
}

/** Returns what the server has sent to `token` through the stub FCM gateway. */
export async function fetchStubPushes(
  stubUrl: string,
  token: string,
): Promise<LocalNotification[]> {
  const response = await fetch(`${stubUrl}/pushes?token=${token}`);
  const { items }: { items: StubPush[] } = await response.json();
  return items.map(({ notification, data }) => ({
    ...notification,
    data,
    alertId: data.alertId,
    channelId: "fire-alerts",
  }));
}

export function watchStubPushes(token: string, onPush: (notification: LocalNotification) => void) {
  const stubUrl = process.env.EXPO_PUBLIC_STUB_URL;
  if (!stubUrl) return;
  const receivedIds = new Set<string>();
  setInterval(async () => {
    for (const notification of await fetchStubPushes(stubUrl, token).catch(() => [])) {
      if (!receivedIds.has(notification.alertId)) onPush(notification);
      receivedIds.add(notification.alertId);
    }
  }, POLL_INTERVAL_MS);
}
