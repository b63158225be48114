import { z } from "zod";

import { groundOutcomeValues, reportTypeValues } from "@/api/types";

import { type LocalAttachment, localAttachmentSchema } from "./attachment";
import { draftSchema, type ReportRecord } from "./draft";
import { MAX_FAILURE_COUNT } from "./retry";

const syncErrorSchema = z.object({
  code: z.string(),
  isRetryable: z.boolean(),
  /** The attachment whose upload failed. */
  attachmentId: z.string().optional(),
});

const itemFields = {
  id: z.string(),
  /** The send order, which a change of the phone's clock cannot disturb. */
  sequence: z.number(),
  createdAt: z.string(),
  failureCount: z.number(),
  syncError: syncErrorSchema.optional(),
  syncedAt: z.number().optional(),
};

// Checks the shape only, so that a later change of the API's limits cannot make an item unreadable.
const recordShape = z.object({
  type: z.enum(reportTypeValues),
  details: z.object({}),
  attachmentIds: z.array(z.string()),
});

const reportItemSchema = z.object({
  ...itemFields,
  kind: z.literal("report"),
  record: z.custom<ReportRecord>((value) => recordShape.safeParse(value).success),
  /** The draft as it was submitted, from which an edit starts. */
  draft: draftSchema,
  /** The files of every submitted version, since the server may hold an earlier one. */
  attachments: z.array(localAttachmentSchema),
  isRecordAccepted: z.boolean(),
  uploadedAttachmentIds: z.array(z.string()),
  skippedAttachmentIds: z.array(z.string()),
  /** The id for the draft that keeps a refused edit. Fixed, so that a restart makes no second one. */
  conflictDraftId: z.string(),
});

const commentItemSchema = z.object({
  ...itemFields,
  kind: z.literal("comment"),
  reportId: z.string(),
  text: z.string(),
});

const verificationItemSchema = z.object({
  ...itemFields,
  kind: z.literal("verification"),
  outcome: z.enum(groundOutcomeValues),
  hotspotIds: z.array(z.string()),
});

export const outboxItemSchema = z.discriminatedUnion("kind", [
  reportItemSchema,
  commentItemSchema,
  verificationItemSchema,
]);

export type SyncError = z.infer<typeof syncErrorSchema>;
export type ReportItem = z.infer<typeof reportItemSchema>;
export type CommentItem = z.infer<typeof commentItemSchema>;
export type VerificationItem = z.infer<typeof verificationItemSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export type SyncState = "local" | "uploading" | "synced" | "failed";

export function isReportItem(item: OutboxItem | undefined): item is ReportItem {
  return item?.kind === "report";
}

export function isSynced(item: OutboxItem): boolean {
  return item.syncedAt !== undefined;
}

export function getSyncState(item: OutboxItem, isSending = false): SyncState {
  if (isSynced(item)) return "synced";
  if (isSending) return "uploading";
  const hasFailed = item.syncError?.isRetryable === false || item.failureCount >= MAX_FAILURE_COUNT;
  return hasFailed ? "failed" : "local";
}

export function getUnsyncedReports(items: OutboxItem[]): ReportItem[] {
  return items.filter(isReportItem).filter((item) => !isSynced(item));
}

/** A refused comment or ground check does not count: its subject can be out of the user's reach. */
export function countPendingItems(items: OutboxItem[]): number {
  return items.filter(
    (item) => !isSynced(item) && (isReportItem(item) || item.syncError?.isRetryable !== false),
  ).length;
}

export function isUnsentFire(item: ReportItem): boolean {
  return item.record.type === "fire" && !item.isRecordAccepted;
}

export function getRecordAttachments(item: ReportItem): LocalAttachment[] {
  return item.attachments.filter(({ id }) => item.record.attachmentIds.includes(id));
}

export function getPendingAttachments(item: ReportItem): LocalAttachment[] {
  const settledIds = [...item.uploadedAttachmentIds, ...item.skippedAttachmentIds];
  return getRecordAttachments(item).filter(({ id }) => !settledIds.includes(id));
}

export function canEditReport(item: ReportItem): boolean {
  return !item.isRecordAccepted;
}

export function canDeleteReport(item: ReportItem): boolean {
  return !item.isRecordAccepted && getSyncState(item) === "failed";
}

export function clearFailures<Item extends OutboxItem>(item: Item): Item {
  return { ...item, failureCount: 0, syncError: undefined };
}

/** A report is synced exactly while its record and all its attachments are accepted. */
export function applyProgress(
  item: ReportItem,
  changes: Partial<ReportItem>,
  now: number,
): ReportItem {
  const updatedItem = clearFailures({ ...item, ...changes });
  const isComplete =
    updatedItem.isRecordAccepted && getPendingAttachments(updatedItem).length === 0;
  return { ...updatedItem, syncedAt: isComplete ? (item.syncedAt ?? now) : undefined };
}
