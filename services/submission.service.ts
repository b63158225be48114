import type { GroundOutcome } from "@/api/types";
import type { Device } from "@/device/types";
import { buildReportRecord, type Draft, isPhotoMissing } from "@/domain/draft";
import { LocalError } from "@/domain/errors";
import { applyProgress, canDeleteReport, clearFailures, type ReportItem } from "@/domain/outbox";
import { SECOND_MS } from "@/utils/duration";

import type { AttachmentFilesService } from "./attachmentFiles.service";
import type { DraftsService } from "./drafts.service";
import type { OutboxService } from "./outbox.service";
import type { SyncService } from "./sync.service";

const SENT_TIMEOUT_MS = 2 * SECOND_MS;

interface Dependencies {
  device: Device;
  drafts: DraftsService;
  outbox: OutboxService;
  attachmentFiles: AttachmentFilesService;
  sync: SyncService;
}

/** "edit_kept": the server already holds the report, and the edit is now a separate draft. */
export type QueueOutcome = "queued" | "edit_kept";

/** The user's actions on the outbox. */
export function createSubmissionService(dependencies: Dependencies) {
  const { device, drafts, outbox, attachmentFiles, sync } = dependencies;

  function buildReportItem(draft: Draft, previousItem: ReportItem | undefined): ReportItem {
    const record = buildReportRecord(draft);
    const supersededAttachments = (previousItem?.attachments ?? []).filter(
      ({ id }) => !record.attachmentIds.includes(id),
    );
    return {
      ...(previousItem ? clearFailures(previousItem) : outbox.createItemFields(draft.id)),
      kind: "report",
      record,
      draft,
      attachments: [...draft.attachments, ...supersededAttachments],
      isRecordAccepted: false,
      uploadedAttachmentIds: [],
      skippedAttachmentIds: [],
      conflictDraftId: device.createUuid(),
    };
  }

  async function moveDraftToOutbox(draftId: string): Promise<QueueOutcome> {
    const draft = drafts.getDraft(draftId);
    if (isPhotoMissing(draft)) throw new Error(`${draft.type} draft ${draftId} has no photo`);
    const previousItem = outbox.getReportItem(draftId);
    if (!previousItem?.isRecordAccepted) {
      await outbox.saveItem(buildReportItem(draft, previousItem));
      await drafts.removeDraft(draftId);
      return "queued";
    }
    if (draft.revision === previousItem.draft.revision) return "queued";

    const editId = device.createUuid();
    if (!(await drafts.keepUnsentEdit(draft, editId))) {
      await drafts.removeDraft(editId);
      throw new LocalError("save_failed", `keeping the edit of report ${draftId} failed`);
    }
    await drafts.removeDraft(draftId);
    return "edit_kept";
  }

  /** Resolves once the report is on disk. Throws `save_failed` and keeps the draft otherwise. */
  async function submitDraft(draftId: string): Promise<QueueOutcome> {
    const outcome = await outbox.runExclusive(() => moveDraftToOutbox(draftId));
    void sync.sendAll();
    return outcome;
  }

  /** Resolves to whether the server accepts the record within 2 s. */
  async function waitUntilAccepted(reportId: string): Promise<boolean> {
    const isAccepted = () => outbox.getReportItem(reportId)?.isRecordAccepted ?? false;
    if (isAccepted() || !sync.canSend()) return isAccepted();
    return new Promise((resolve) => {
      function finishWaiting(): void {
        cancelTimeout();
        unsubscribe();
        resolve(isAccepted());
      }
      const cancelTimeout = device.clock.startTimer(finishWaiting, SENT_TIMEOUT_MS);
      const unsubscribe = outbox.store.subscribe(() => {
        if (isAccepted() || outbox.getReportItem(reportId)?.syncError) finishWaiting();
      });
    });
  }

  async function submitComment(reportId: string, text: string): Promise<void> {
    await outbox.addComment(reportId, text.trim());
    void sync.sendAll();
  }

  async function submitVerification(outcome: GroundOutcome, hotspotIds: string[]): Promise<void> {
    await outbox.addVerification(outcome, hotspotIds);
    void sync.sendAll();
  }

  async function retryItem(itemId: string): Promise<void> {
    await outbox.runExclusive(async () => {
      const item = outbox.store.getState()[itemId];
      if (item) await outbox.saveProgress(clearFailures(item));
    });
    void sync.sendAll();
  }

  /** Skips the attachment whose upload failed, and queues `comment` to tell the reviewer. */
  async function skipFailedAttachment(reportId: string, comment: string): Promise<void> {
    const attachmentId = outbox.getReportItem(reportId)?.syncError?.attachmentId;
    if (!attachmentId) return;
    await outbox.addComment(reportId, comment);
    await outbox.runExclusive(async () => {
      const item = outbox.getReportItem(reportId);
      if (!item) return;
      const skippedAttachmentIds = [...item.skippedAttachmentIds, attachmentId];
      await outbox.saveProgress(
        applyProgress(item, { skippedAttachmentIds }, device.clock.getTime()),
      );
    });
    void sync.sendAll();
  }

  async function deleteDraft(draftId: string): Promise<void> {
    const attachments = drafts.store.getState()[draftId]?.attachments ?? [];
    await drafts.removeDraft(draftId);
    await attachmentFiles.releaseAttachments(attachments);
  }

  /** Resolves to false if the report was sent or is being sent meanwhile. */
  function deleteFailedReport(reportId: string): Promise<boolean> {
    return outbox.runExclusive(async () => {
      const item = outbox.getReportItem(reportId);
      if (!item || !canDeleteReport(item) || sync.store.getState().recordItemId === reportId)
        return false;
      await outbox.removeItem(reportId);
      await deleteDraft(reportId);
      await attachmentFiles.releaseAttachments(item.attachments);
      return true;
    });
  }

  return {
    submitDraft,
    waitUntilAccepted,
    submitComment,
    submitVerification,
    retryItem,
    skipFailedAttachment,
    deleteDraft,
    deleteFailedReport,
  };
}
