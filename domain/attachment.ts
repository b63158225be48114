import { z } from "zod";

import { ATTACHMENT_LIMITS } from "@/api/limits";
import {
  type AttachmentKind,
  attachmentKindValues,
  captureSourceValues,
  locationSourceValues,
  type ReportType,
} from "@/api/types";

export const JPEG_MIME = "image/jpeg";
export const PDF_MIME = "application/pdf";

const PDF_SIGNATURE = "%PDF-";

export const localAttachmentSchema = z.object({
  id: z.string(),
  kind: z.enum(attachmentKindValues),
  /** Relative to the document directory. */
  localPath: z.string(),
  /** The name of a picked document. */
  fileName: z.string().optional(),
  mime: z.string(),
  bytes: z.number(),
  sha256: z.string(),
  takenAt: z.string(),
  captureSource: z.enum(captureSourceValues),
  locationSource: z.enum(locationSourceValues),
  /** Absent when `locationSource` is "report": the report's pin can still move. */
  lat: z.number().optional(),
  lng: z.number().optional(),
});

export type LocalAttachment = z.infer<typeof localAttachmentSchema>;

export function filterByKind<Item extends { kind: AttachmentKind }>(
  attachments: Item[],
  kind: AttachmentKind,
): Item[] {
  return attachments.filter((attachment) => attachment.kind === kind);
}

export function getMaxAttachmentCount(type: ReportType, kind: AttachmentKind): number {
  return ATTACHMENT_LIMITS[type][kind === "photo" ? "maxPhotos" : "maxDocuments"];
}

export function isPdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE;
}
