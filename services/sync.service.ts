import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Device, Unsubscribe } from "@/device/types";
import { getErrorCode } from "@/domain/errors";
import { getPendingAttachments, getSyncState, type OutboxItem } from "@/domain/outbox";
import { getRetryDelayMs, isRetryable, isSessionError } from "@/domain/retry";
import { getNextRecordItem, getNextUploadItem } from "@/domain/sendOrder";

import type { ConnectivityService } from "./connectivity.service";
import type { DeliveryService } from "./delivery.service";
import type { OutboxService } from "./outbox.service";
import type { SettingsService } from "./settings.service";

export interface SyncActivity {
  /** The item whose JSON request is in flight. */
  recordItemId: string | null;
  /** The report whose file is in flight. */
  uploadItemId: string | null;
  /** The progress of that file, from 0 to 1. */
  uploadFraction: number;
}

interface Dependencies {
  device: Device;
  connectivity: ConnectivityService;
  settings: SettingsService;
  outbox: OutboxService;
  delivery: DeliveryService;
  isSessionUsable(): boolean;
  /** Called after a run of requests of which the server accepted at least one. */
  onDelivered(): void;
}

interface PassOptions {
  overridesWifiOnly?: boolean;
}

export type SyncService = ReturnType<typeof createSyncService>;

/**
 * Decides what to send and when. Records and uploads each have their own mutex, so a record never
 * waits behind an upload, and overlapping passes never send one item twice at the same time.
 */
export function createSyncService(dependencies: Dependencies) {
  const { device, connectivity, settings, outbox, delivery, isSessionUsable, onDelivered } =
    dependencies;
  const store = createStore<SyncActivity>(() => ({
    recordItemId: null,
    uploadItemId: null,
    uploadFraction: 0,
  }));
  const recordMutex = new Mutex();
  const uploadMutex = new Mutex();
  /** The items in backoff, with their retry timers. A failed item has no timer. */
  const retryTimers = new Map<string, Unsubscribe | null>();
  let hasUnreportedDelivery = false;
  let backoffResetCount = 0;
  let isStopped = false;

  function canSend({ overridesWifiOnly = false }: PassOptions): boolean {
    const { connectionType } = connectivity.store.getState();
    if (isStopped || connectionType === "none" || !isSessionUsable()) return false;
    return connectionType === "wifi" || overridesWifiOnly || !settings.store.getState().isWifiOnly;
  }

  function startBackoff(item: OutboxItem, options: PassOptions): void {
    function retryItem(): void {
      retryTimers.delete(item.id);
      void runPass(options);
    }
    const hasFailed = getSyncState(item) === "failed";
    retryTimers.set(
      item.id,
      hasFailed ? null : device.clock.startTimer(retryItem, getRetryDelayMs(item.failureCount)),
    );
  }

  /** Returns the updated item, unless the failure does not count. */
  async function recordFailure(itemId: string, error: unknown, attachmentId?: string) {
    const item = outbox.store.getState()[itemId];
    if (!item || isStopped || isSessionError(error)) return undefined;
    const code = getErrorCode(error);
    if (code === "unexpected") device.logError(`sending item ${itemId} failed`, error);

    const syncError = { code, isRetryable: isRetryable(error), attachmentId };
    const failedItem = { ...item, failureCount: item.failureCount + 1, syncError };
    await outbox.saveProgress(failedItem);
    return failedItem;
  }

  async function recordOutcome(
    request: Promise<void>,
    options: PassOptions,
    itemId: string,
    attachmentId?: string,
  ): Promise<void> {
    const initialResetCount = backoffResetCount;
    try {
      await request;
      hasUnreportedDelivery = true;
    } catch (error) {
      const failedItem = await outbox.runExclusive(() =>
        recordFailure(itemId, error, attachmentId),
      );
      // A pass that was requested meanwhile, as on a new connection, must try this item too.
      if (failedItem && backoffResetCount === initialResetCount) startBackoff(failedItem, options);
    }
  }

  function reportDeliveries(): void {
    if (hasUnreportedDelivery) onDelivered();
    hasUnreportedDelivery = false;
  }

  async function sendRecords(options: PassOptions): Promise<void> {
    while (canSend(options)) {
      const item = getNextRecordItem(outbox.store.getItems(), retryTimers);
      if (!item) break;
      store.setState({ recordItemId: item.id });
      await recordOutcome(delivery.sendRecord(item), options, item.id);
    }
    store.setState({ recordItemId: null });
  }

  async function uploadAttachments(options: PassOptions): Promise<void> {
    while (canSend(options)) {
      const item = getNextUploadItem(outbox.store.getItems(), retryTimers);
      const attachment = item && getPendingAttachments(item)[0];
      if (!attachment) break;
      store.setState({ uploadItemId: item.id, uploadFraction: 0 });
      const upload = delivery.uploadAttachment(item, attachment, (uploadFraction) =>
        store.setState({ uploadFraction }),
      );
      await recordOutcome(upload, options, item.id, attachment.id);
    }
    store.setState({ uploadItemId: null, uploadFraction: 0 });
  }

  async function runPass(options: PassOptions): Promise<void> {
    await recordMutex.runExclusive(() => sendRecords(options));
    reportDeliveries();
    await uploadMutex.runExclusive(() => uploadAttachments(options));
    reportDeliveries();
  }

  function clearBackoff(): void {
    retryTimers.forEach((cancelTimer) => cancelTimer?.());
    retryTimers.clear();
    backoffResetCount += 1;
  }

  /** Tries every item now, whatever its backoff, except those that the API has refused. */
  async function sendAll(options: PassOptions = {}): Promise<void> {
    if (!canSend(options)) return;
    clearBackoff();
    await runPass(options);
  }

  function stopSending(): void {
    isStopped = true;
    clearBackoff();
  }

  return {
    store,
    canSend: () => canSend({}),
    sendDueItems: () => runPass({}),
    sendAll,
    stopSending,
  };
}
