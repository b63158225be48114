import { ApiError } from "@/api/errors";
import { MAX_RECEIPT_COUNT } from "@/api/limits";
import type { ReportReceipt } from "@/api/types";
import type { Device } from "@/device/types";
import { applyProgress, isReportItem, type ReportItem } from "@/domain/outbox";
import { DAY_MS, HOUR_MS } from "@/utils/duration";

import type { ApiService } from "./api.service";
import type { AttachmentFilesService } from "./attachmentFiles.service";
import type { OutboxService } from "./outbox.service";
import type { SyncService } from "./sync.service";

const RETENTION_MS = 30 * DAY_MS;
const CHECK_INTERVAL_MS = HOUR_MS;

interface Dependencies {
  device: Device;
  api: ApiService;
  outbox: OutboxService;
  attachmentFiles: AttachmentFilesService;
  sync: SyncService;
}

/**
 * Maintains synced items. It queues again what the server has lost in a restore from backup, and
 * removes a local copy after 30 days, only once the server has just confirmed its own.
 */
export function createRetentionService(dependencies: Dependencies) {
  const { device, api, outbox, attachmentFiles, sync } = dependencies;
  const { clock } = device;
  let checkedAt = -Infinity;

  async function requeueComments(reportId: string): Promise<void> {
    for (const item of outbox.store.getItems()) {
      if (item.kind === "comment" && item.reportId === reportId) {
        await outbox.saveProgress({ ...item, syncedAt: undefined, syncError: undefined });
      }
    }
  }

  async function applyReceipt(checkedItem: ReportItem, receipt: ReportReceipt | undefined) {
    const item = outbox.getReportItem(checkedItem.id);
    // Only the uploads that were complete before the request can be missing from its reply.
    const lostIds = checkedItem.uploadedAttachmentIds.filter(
      (id) => !receipt?.receivedAttachmentIds.includes(id),
    );
    if (!item || (receipt && lostIds.length === 0)) return;

    if (!receipt) await requeueComments(item.id);
    const changes = {
      isRecordAccepted: receipt !== undefined,
      uploadedAttachmentIds: item.uploadedAttachmentIds.filter((id) => !lostIds.includes(id)),
    };
    await outbox.saveProgress(applyProgress(item, changes, clock.getTime()));
  }

  async function requeueLostReports(): Promise<void> {
    const acceptedItems = outbox.store
      .getItems()
      .filter(isReportItem)
      .filter((item) => item.isRecordAccepted);
    for (let start = 0; start < acceptedItems.length; start += MAX_RECEIPT_COUNT) {
      const batch = acceptedItems.slice(start, start + MAX_RECEIPT_COUNT);
      const body = { ids: batch.map(({ id }) => id) };
      const reply = await api.call((client) => client.POST("/report-receipts", { body }));
      const receipts = new Map(reply.items.map((receipt) => [receipt.id, receipt]));
      for (const item of batch) {
        await outbox.runExclusive(() => applyReceipt(item, receipts.get(item.id)));
      }
    }
  }

  async function removeExpiredItems(): Promise<void> {
    const cutoff = clock.getTime() - RETENTION_MS;
    const expiredItems = outbox.store
      .getItems()
      .filter(({ syncedAt = Infinity }) => syncedAt < cutoff);
    for (const { id } of expiredItems) await outbox.runExclusive(() => outbox.removeItem(id));
    const attachments = expiredItems.filter(isReportItem).flatMap((item) => item.attachments);
    await attachmentFiles.releaseAttachments(attachments);
  }

  /** Succeeds at most once an hour. After a failure, the next call tries again. */
  async function reconcileSyncedItems(): Promise<void> {
    if (Math.abs(clock.getTime() - checkedAt) < CHECK_INTERVAL_MS) return;
    checkedAt = clock.getTime();
    try {
      await requeueLostReports();
      await removeExpiredItems();
    } catch (error) {
      checkedAt = -Infinity;
      if (!(error instanceof ApiError)) device.logError("reconciling synced items failed", error);
    }
    await sync.sendDueItems();
  }

  return { reconcileSyncedItems };
}
