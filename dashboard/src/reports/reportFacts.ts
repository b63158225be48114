/** What the report page and the evidence sheet both show. */
import type { Attachment, ReportDetail, ReportStatus } from "@/api/types";
import type { ReportField } from "@/domain/reportSummary";
import { formatAccuracy, formatPosition } from "@/utils/formatNumber";
import { formatReportNumber } from "@/utils/text";

import { t } from "../i18n";

export interface ActivityEntry {
  id: string;
  at: string;
  actorName: string;
  /** Absent for a comment. */
  status?: ReportStatus;
  text?: string;
}

export interface AttachmentSlot {
  id: string;
  /** "Photo 2" or "Document 1" */
  label: string;
  /** Absent until the phone has sent the file. */
  attachment?: Attachment;
}

function formatOriginalPosition({
  originalLat: lat,
  originalLng: lng,
  locationEdited,
}: ReportDetail): string {
  if (lat !== undefined && lng !== undefined) return formatPosition({ lat, lng });
  return locationEdited ? "None" : "Same as the location";
}

export function getLocationFields(report: ReportDetail): ReportField[] {
  const { accuracyM, divisionName = "–" } = report;
  return [
    { label: t("fields.location"), value: formatPosition(report) },
    {
      label: t("fields.accuracy"),
      value: accuracyM === undefined ? t("fields.accuracyUnknown") : formatAccuracy(accuracyM, t),
    },
    {
      label: t("fields.originalLocation"),
      value: formatOriginalPosition(report),
    },
    { label: t("fields.division"), value: divisionName },
  ];
}

/** Status changes and comments, oldest first. */
export function getActivity({ statusEvents, comments }: ReportDetail): ActivityEntry[] {
  return [
    ...statusEvents.map(({ id, at, byUserName, to, comment }) => ({
      id,
      at,
      actorName: byUserName,
      status: to,
      text: comment,
    })),
    ...comments.map(({ id, createdAt, authorName, text }) => ({
      id,
      at: createdAt,
      actorName: authorName,
      text,
    })),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

export function getActivityLabel({ status }: ActivityEntry): string {
  return status ? t(`status.${status}`) : "Comment";
}

/** Every file that the report names, received or not; photos first. */
export function getAttachmentSlots({
  attachmentIds,
  documentIds,
  attachments,
}: ReportDetail): AttachmentSlot[] {
  const slots = attachmentIds.map((id) => ({
    id,
    attachment: attachments.find((attachment) => attachment.id === id),
  }));
  const documents = slots.filter(
    ({ id, attachment }) => documentIds.includes(id) || attachment?.kind === "document",
  );
  const photos = slots.filter((slot) => !documents.includes(slot));
  return [
    ...photos.map((slot, index) => ({ ...slot, label: `Photo ${index + 1}` })),
    ...documents.map((slot, index) => ({ ...slot, label: `Document ${index + 1}` })),
  ];
}

/** "7F3A91C2 Photo 1.jpeg" */
export function getAttachmentFileName({ reportId, mime }: Attachment, label: string): string {
  return `${formatReportNumber(reportId)} ${label}.${mime.split("/")[1]}`;
}
