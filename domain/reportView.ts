import type { TFunction } from "i18next";

import type { Attachment, AttachmentKind, Report, ReportDetail, ReportStatus } from "@/api/types";
import { formatDateTime } from "@/utils/formatDate";
import { formatAccuracy, formatPosition } from "@/utils/formatNumber";

import type { LocalAttachment } from "./attachment";
import type { ReportRecord } from "./draft";
import { getRecordAttachments, type ReportItem } from "./outbox";
import type { ReportField } from "./reportSummary";
import type { SessionUser } from "./session";

/** An attachment on the server, on the phone or on both. */
export type AttachmentView = Pick<
  Attachment,
  "id" | "reportId" | "kind" | "mime" | "bytes" | "takenAt" | "lat" | "lng" | "locationSource"
> &
  Partial<Pick<LocalAttachment, "localPath" | "fileName">>;

export type AttachmentReference = Pick<AttachmentView, "id" | "reportId" | "localPath">;

/** A report as far as the phone knows it. The server's fields are absent until it has replied. */
export type ReportView = ReportRecord &
  Pick<Report, "id" | "authorId" | "authorName"> &
  Partial<Pick<Report, "divisionName" | "receivedAt" | "clockSkew">> &
  Pick<ReportDetail, "statusEvents" | "comments" | "allowedTransitions"> & {
    status?: ReportStatus;
    attachments: AttachmentView[];
    /** Absent when unknown. */
    receivedAttachmentIds?: string[];
  };

interface ReportSources {
  detail?: ReportDetail;
  /** The report as a list showed it, without its attachments and history. */
  listed?: Report;
  item?: ReportItem;
  user: SessionUser;
}

export function toAttachmentViews(
  reportId: string,
  attachments: LocalAttachment[],
): AttachmentView[] {
  return attachments.map((attachment) => ({ ...attachment, reportId }));
}

/** How many files of `kind` the server has, unless it has all of them or not even the record. */
export function getIncompleteCount(report: ReportView, kind: AttachmentKind) {
  const { status, attachmentIds, documentIds, receivedAttachmentIds } = report;
  if (!status || !receivedAttachmentIds) return undefined;
  const expectedIds = attachmentIds.filter(
    (id) => documentIds.includes(id) === (kind === "document"),
  );
  const value = expectedIds.filter((id) => receivedAttachmentIds.includes(id)).length;
  return value < expectedIds.length ? { value, count: expectedIds.length } : undefined;
}

/** Where and when the report was made. */
export function getCaptureFields(report: ReportView, t: TFunction): ReportField[] {
  const { accuracyM, originalLat: lat, originalLng: lng, receivedAt } = report;
  return [
    { label: t("fields.location"), value: formatPosition(report) },
    {
      label: t("fields.accuracy"),
      value: accuracyM === undefined ? t("fields.accuracyUnknown") : formatAccuracy(accuracyM, t),
    },
    { label: t("fields.capturedAt"), value: formatDateTime(report.capturedAt, t) },
    { label: t("fields.receivedAt"), value: receivedAt ? formatDateTime(receivedAt, t) : "" },
    {
      label: t("fields.originalLocation"),
      value: lat === undefined || lng === undefined ? "" : formatPosition({ lat, lng }),
    },
  ].filter(({ value }) => value !== "");
}

function buildLocalReport(item: ReportItem, user: SessionUser) {
  const status = item.isRecordAccepted ? ("submitted" as const) : undefined;
  return { ...item.record, id: item.id, authorId: user.id, authorName: user.name, status };
}

export function buildReportView({
  detail,
  listed,
  item,
  user,
}: ReportSources): ReportView | undefined {
  const report = detail ?? listed ?? (item && buildLocalReport(item, user));
  if (!report) return undefined;
  const knownAttachments = [
    ...(item ? toAttachmentViews(item.id, getRecordAttachments(item)) : []),
    ...(detail?.attachments ?? []),
  ];
  return {
    statusEvents: [],
    comments: [],
    allowedTransitions: [],
    ...report,
    attachments: report.attachmentIds.flatMap(
      (id) => knownAttachments.find((known) => known.id === id) ?? [],
    ),
    receivedAttachmentIds: item?.uploadedAttachmentIds ?? detail?.attachments.map(({ id }) => id),
  };
}
