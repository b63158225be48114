import type { Unsubscribe } from "@/device/types";
import { canCallApi } from "@/domain/session";
import type { SharedServices, UserServices } from "@/services/userServices";
import { subscribeToValue } from "@/stores/subscribeToValue";
import { SECOND_MS } from "@/utils/duration";

// Keeps the storage scan out of the start-up path.
const MAINTENANCE_DELAY_MS = 5 * SECOND_MS;

async function maintainStorage({ unreadableCount, attachmentFiles, queryCache }: UserServices) {
  // An unreadable entry may be the only reference to a photo.
  if (unreadableCount === 0) await attachmentFiles.removeOrphanedFiles();
  await queryCache.persister.persisterGc();
}

/** Connects a user's services to the events that drive them. Returns the function that stops them. */
export function startUserServices(shared: SharedServices, userServices: UserServices): Unsubscribe {
  const { device, connectivity, session, settings } = shared;
  const {
    outbox,
    sync,
    alerts,
    reports,
    retention,
    attachments,
    pushRegistration,
    queryCache,
    canReachServer,
  } = userServices;
  let stopPolling: Unsubscribe | undefined;

  function resumeWork(): void {
    stopPolling?.();
    if (!canReachServer()) return;
    const pass = sync.sendAll();
    if (!connectivity.store.getState().isForeground) return;
    // On a slow link, downloads that nobody is waiting for come after the outbox.
    void pass.then(() => canReachServer() && userServices.prefetchOfflineData());
    stopPolling = alerts.startPolling();
    reports.invalidateReports();
    void pushRegistration.ensureRegistered();
    void retention.reconcileSyncedItems();
  }

  function registerPushToken(): void {
    if (session.store.getState().session?.user.id === userServices.userId) {
      void pushRegistration.registerToken();
    }
  }

  const subscriptions = [
    subscribeToValue(connectivity.store, (state) => state.connectionType, resumeWork),
    subscribeToValue(
      connectivity.store,
      (state) => state.isForeground,
      (isForeground) => (isForeground ? resumeWork() : stopPolling?.()),
    ),
    subscribeToValue(
      session.store,
      (state) => state.session && canCallApi(state.session),
      resumeWork,
    ),
    subscribeToValue(
      settings.store,
      (state) => state.isWifiOnly,
      () => void sync.sendAll(),
    ),
    subscribeToValue(session.store, (state) => state.token, registerPushToken),
    subscribeToValue(settings.store, (state) => state.language, registerPushToken),
    device.push.onTokenChange((token) => void pushRegistration.registerToken(token)),
    device.clock.startTimer(() => {
      maintainStorage(userServices).catch((error) =>
        device.logError("storage maintenance failed", error),
      );
    }, MAINTENANCE_DELAY_MS),
  ];

  resumeWork();
  outbox
    .repairFileCopies()
    .catch((error) => device.logError("repairing file copies failed", error));
  attachments
    .recoverPickedImages()
    .catch((error) => device.logError("recovering picked images failed", error));

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopPolling?.();
    sync.stopSending();
    queryCache.queryClient.clear();
  };
}
