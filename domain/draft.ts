import { z } from "zod";

import { ATTACHMENT_LIMITS } from "@/api/limits";
import { type AttachmentKind, type ReportInput, reportTypeValues } from "@/api/types";

import { filterByKind, getMaxAttachmentCount, localAttachmentSchema } from "./attachment";
import { reportLocationSchema } from "./location";
import { formValuesSchema, REPORT_FORM_SCHEMAS } from "./reportForm";

export const draftSchema = z.object({
  /** The report's id. A draft that shares it with an outbox item is an edit of that item. */
  id: z.string(),
  /** Increases with every change. */
  revision: z.number(),
  type: z.enum(reportTypeValues),
  capturedAt: z.string(),
  location: reportLocationSchema,
  values: formValuesSchema,
  attachments: z.array(localAttachmentSchema),
  wind: z.object({ windSpeedMs: z.number(), windDirDeg: z.number() }).optional(),
  /** True for an edit that came after the server had accepted the original. */
  isUnsentEdit: z.boolean().optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export type ReportRecord = ReportInput & { attachmentIds: string[]; documentIds: string[] };

export function getRemainingAttachmentCount(draft: Draft, kind: AttachmentKind): number {
  return getMaxAttachmentCount(draft.type, kind) - filterByKind(draft.attachments, kind).length;
}

export function isPhotoMissing(draft: Draft): boolean {
  return filterByKind(draft.attachments, "photo").length < ATTACHMENT_LIMITS[draft.type].minPhotos;
}

/** Compares what the author has entered. */
export function hasSameContent(first: Draft, second: Draft): boolean {
  const serializeContent = ({ location, values, attachments }: Draft) =>
    JSON.stringify([
      reportLocationSchema.parse(location),
      formValuesSchema.parse(values),
      attachments.map(({ id }) => id),
    ]);
  return serializeContent(first) === serializeContent(second);
}

/** Throws a `ZodError` when the draft's values are invalid. */
export function buildReportRecord(draft: Draft): ReportRecord {
  const content = REPORT_FORM_SCHEMAS[draft.type].parse(draft.values);
  if (content.type === "fire") content.details = { ...content.details, ...draft.wind };
  return {
    ...content,
    ...draft.location,
    capturedAt: draft.capturedAt,
    attachmentIds: draft.attachments.map(({ id }) => id),
    documentIds: filterByKind(draft.attachments, "document").map(({ id }) => id),
  };
}
