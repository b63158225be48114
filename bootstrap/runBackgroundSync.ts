import type { Services } from "@/services/types";

/** Uses the foreground's own services, whose mutexes keep the two from sending an item twice. */
export async function runBackgroundSync({ loaded, connectivity, session, userStore }: Services) {
  await loaded;
  await connectivity.refreshConnectionType();
  const { userServices } = userStore.getState();
  if (!userServices?.canReachServer()) return;
  const { sync, alerts, retention } = userServices;
  await Promise.all([sync.sendAll(), alerts.fetchAlerts(), session.refreshSession()]);
  await retention.reconcileSyncedItems();
}
