import { z } from "zod";

import { getAttachmentPath } from "@/api/client";
import { ApiError, hasErrorCode } from "@/api/errors";

import type { Device } from "@/device/types";
import type { LocalAttachment } from "@/domain/attachment";
import { LocalError } from "@/domain/errors";
import {
  applyProgress,
  clearFailures,
  type CommentItem,
  type OutboxItem,
  type ReportItem,
  type VerificationItem,
} from "@/domain/outbox";

import type { ApiService } from "./api.service";
import type { DraftsService } from "./drafts.service";
import type { OutboxService } from "./outbox.service";

interface Dependencies {
  device: Device;
  api: ApiService;
  drafts: DraftsService;
  outbox: OutboxService;
}

export type DeliveryService = ReturnType<typeof createDeliveryService>;

const acknowledgementSchema = z.object({ id: z.string() });

/** A captive portal can answer 200 with JSON of its own; only the API repeats the id. */
function assertAcknowledged(reply: unknown, expectedId: string): void {
  if (acknowledgementSchema.safeParse(reply).data?.id !== expectedId) {
    throw new ApiError("network_error", `reply does not acknowledge id ${expectedId}`);
  }
}

function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, "not_found")) throw error;
}

function buildUploadFields({ record }: ReportItem, attachment: LocalAttachment) {
  const { mime, kind, takenAt, captureSource, locationSource, sha256 } = attachment;
  const lat = String(attachment.lat ?? record.lat);
  const lng = String(attachment.lng ?? record.lng);
  return { mime, kind, takenAt, captureSource, locationSource, sha256, lat, lng };
}

/** Makes one request for one outbox item and records its success. Failures are thrown. */
export function createDeliveryService({ device, api, drafts, outbox }: Dependencies) {
  const { clock, files } = device;

  /** Does nothing if the author has edited or deleted the report since `sentItem` was sent. */
  function updateReport(
    sentItem: ReportItem,
    getChanges: (item: ReportItem) => Promise<Partial<ReportItem>>,
  ) {
    return outbox.runExclusive(async () => {
      const item = outbox.getReportItem(sentItem.id);
      if (item?.draft.revision !== sentItem.draft.revision) return;
      await outbox.saveProgress(applyProgress(item, await getChanges(item), clock.getTime()));
    });
  }

  /** The server holds an earlier version whose reply was lost. That version stands. */
  async function adoptServerRecord(sentItem: ReportItem): Promise<void> {
    const { id } = sentItem;
    const { attachments, statusEvents, comments, allowedTransitions, ...record } = await api.call(
      (client) => client.GET("/reports/{id}", { params: { path: { id } } }),
    );
    assertAcknowledged(record, id);
    await updateReport(sentItem, async (item) => {
      const isSaved = await drafts.keepUnsentEdit(item.draft, item.conflictDraftId);
      if (!isSaved) throw new LocalError("save_failed", `keeping the edit of report ${id} failed`);
      return { record, isRecordAccepted: true };
    });
  }

  async function sendReportRecord(item: ReportItem): Promise<void> {
    const header = { "X-Device-Time": new Date(clock.getTime()).toISOString() };
    const params = { path: { id: item.id }, header };
    try {
      const reply = await api.call((client) =>
        client.PUT("/reports/{id}", { params, body: item.record }),
      );
      assertAcknowledged(reply, item.id);
    } catch (error) {
      if (hasErrorCode(error, "report_conflict")) return adoptServerRecord(item);
      throw error;
    }
    await updateReport(item, async () => ({ isRecordAccepted: true }));
  }

  function postComment({ id, reportId, text }: CommentItem) {
    const params = { path: { id: reportId } };
    return api.call((client) =>
      client.POST("/reports/{id}/comments", { params, body: { id, text } }),
    );
  }

  function putVerification({ id, outcome, hotspotIds, createdAt }: VerificationItem) {
    const body = { outcome, hotspotIds, verifiedAt: createdAt };
    return api.call((client) =>
      client.PUT("/hotspot-verifications/{id}", { params: { path: { id } }, body }),
    );
  }

  async function sendRecord(item: OutboxItem): Promise<void> {
    if (item.kind === "report") return sendReportRecord(item);
    const reply = await (item.kind === "comment" ? postComment(item) : putVerification(item));
    assertAcknowledged(reply, item.id);
    await outbox.runExclusive(() =>
      outbox.saveProgress({ ...clearFailures(item), syncedAt: clock.getTime() }),
    );
  }

  async function uploadAttachment(
    item: ReportItem,
    attachment: LocalAttachment,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const { id, localPath, mime } = attachment;
    if (!(await files.hasFile(localPath))) {
      throw new LocalError("file_missing", `attachment file ${localPath} does not exist`);
    }
    const request = { mime, fields: buildUploadFields(item, attachment), onProgress };
    const uploadFile = () =>
      api.uploadFile(localPath, getAttachmentPath(item.id, id), request).catch(ignoreNotFound);

    let reply = await uploadFile();
    if (reply === undefined) {
      // The server was restored from a backup that lacks the record, and so all of its files.
      await updateReport(item, async () => ({ uploadedAttachmentIds: [] }));
      await sendReportRecord(item);
      reply = await uploadFile();
    }
    assertAcknowledged(reply, id);
    await updateReport(item, async ({ uploadedAttachmentIds }) => ({
      uploadedAttachmentIds: [...uploadedAttachmentIds, id],
    }));
  }

  return { sendRecord, uploadAttachment };
}
