import { z } from "zod";

import { ATTACHMENT_LIMITS } from "@/api/limits";
import type { AttachmentKind } from "@/api/types";
import type { Device, PickedImage } from "@/device/types";
import { isPdf, JPEG_MIME, type LocalAttachment, PDF_MIME } from "@/domain/attachment";
import { getRemainingAttachmentCount } from "@/domain/draft";
import { LocalError } from "@/domain/errors";
import { getExifPosition, getExifTime } from "@/domain/exif";
import type { LocationFix } from "@/domain/location";
import { getTargetSize, isStorageLow, MIN_FREE_BYTES, PHOTO_ENCODINGS } from "@/domain/photo";

import type { AttachmentFilesService } from "./attachmentFiles.service";
import type { DraftsService } from "./drafts.service";
import type { SettingsService } from "./settings.service";
import { createStoredValue } from "./storage.service";

interface Dependencies {
  device: Device;
  userId: string;
  settings: SettingsService;
  drafts: DraftsService;
  attachmentFiles: AttachmentFilesService;
}

type AttachmentMetadata = Omit<LocalAttachment, "id" | "localPath" | "bytes" | "sha256">;

function encodeHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Checks photos and documents and adds them to a draft. */
export function createAttachmentsService(dependencies: Dependencies) {
  const { device, userId, settings, drafts, attachmentFiles } = dependencies;
  const pickerDraftId = createStoredValue(device, {
    name: `users/${userId}/pickerDraftId`,
    schema: z.string(),
  });

  const getTimestamp = () => new Date(device.clock.getTime()).toISOString();

  function assertFreeStorage(): void {
    const freeBytes = device.files.getFreeBytes();
    if (isStorageLow(freeBytes)) {
      throw new LocalError(
        "storage_low",
        `free storage ${freeBytes} is below ${MIN_FREE_BYTES} bytes`,
      );
    }
  }

  function assertSize(draftId: string, bytes: number): void {
    const { maxBytes } = ATTACHMENT_LIMITS[drafts.getDraft(draftId).type];
    if (bytes > maxBytes) {
      throw new LocalError(
        "file_too_large",
        `attachment size ${bytes} exceeds limit ${maxBytes} bytes`,
      );
    }
  }

  function addFile(draftId: string, uri: string, metadata: AttachmentMetadata): Promise<void> {
    const id = device.createUuid();
    const expectsPdf = metadata.mime === PDF_MIME;
    return attachmentFiles.importFile(
      uri,
      `${id}.${expectsPdf ? "pdf" : "jpg"}`,
      async (localPath) => {
        const content = await device.files.readBytes(localPath);
        assertSize(draftId, content.length);
        if (expectsPdf && !isPdf(content)) {
          throw new LocalError("file_not_pdf", `file ${localPath} has no PDF signature`);
        }
        if (content.length === 0)
          throw new LocalError("image_unreadable", `file ${localPath} is empty`);
        const sha256 = encodeHex(await device.computeSha256(content));

        const draft = drafts.getDraft(draftId);
        if (getRemainingAttachmentCount(draft, metadata.kind) <= 0) {
          throw new LocalError(
            "too_many_attachments",
            `draft ${draftId} is at its ${metadata.kind} limit`,
          );
        }
        const attachment = { ...metadata, id, localPath, bytes: content.length, sha256 };
        await drafts.updateDraft(draftId, { attachments: [...draft.attachments, attachment] });
      },
    );
  }

  async function addImage(
    draftId: string,
    uri: string,
    metadata: Omit<AttachmentMetadata, "mime">,
  ) {
    assertFreeStorage();
    const { photoQuality } = settings.store.getState();
    const jpegUri = await device.images
      .encodeJpeg(uri, {
        getTargetSize: (size) => getTargetSize(size, photoQuality),
        quality: PHOTO_ENCODINGS[photoQuality].jpegQuality,
      })
      .catch((error) => {
        throw new LocalError("image_unreadable", `encoding image ${uri} failed`, error);
      });
    await addFile(draftId, jpegUri, { ...metadata, mime: JPEG_MIME });
    await device.files
      .removeTemporaryFile(uri)
      .catch((error) => device.logError(`removing ${uri} failed`, error));
  }

  function addCameraImage(
    draftId: string,
    kind: AttachmentKind,
    uri: string,
    fix: LocationFix | null,
  ) {
    return addImage(draftId, uri, {
      kind,
      takenAt: getTimestamp(),
      captureSource: "camera",
      locationSource: fix ? "gps" : "report",
      lat: fix?.lat,
      lng: fix?.lng,
    });
  }

  async function pickGalleryImages(draftId: string): Promise<PickedImage[]> {
    assertFreeStorage();
    await pickerDraftId.write(draftId);
    const limit = getRemainingAttachmentCount(drafts.getDraft(draftId), "photo");
    return device.pickers.pickImages(limit).finally(pickerDraftId.remove);
  }

  /** Adds every usable image, then throws the first failure. */
  async function addGalleryImages(draftId: string, images: PickedImage[]): Promise<void> {
    const errors: unknown[] = [];
    for (const { uri, exif } of images) {
      const position = getExifPosition(exif);
      await addImage(draftId, uri, {
        kind: "photo",
        takenAt: getExifTime(exif) ?? getTimestamp(),
        captureSource: "gallery",
        locationSource: position ? "exif" : "report",
        ...position,
      }).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Android may kill the app while its picker is open, and deliver the result at the next start. */
  async function recoverPickedImages(): Promise<void> {
    const draftId = await pickerDraftId.read();
    if (!draftId) return;
    await pickerDraftId.remove();
    if (drafts.store.getState()[draftId]) {
      await addGalleryImages(draftId, await device.pickers.getPendingImages());
    }
  }

  async function addPickedPdf(draftId: string): Promise<void> {
    const document = await device.pickers.pickPdf();
    if (!document) return;
    // Refuses an oversized file before reading it into memory.
    assertSize(draftId, document.bytes ?? 0);
    await addFile(draftId, document.uri, {
      kind: "document",
      fileName: document.name,
      mime: PDF_MIME,
      takenAt: getTimestamp(),
      captureSource: "file",
      locationSource: "report",
    });
  }

  async function removeAttachment(draftId: string, attachmentId: string): Promise<void> {
    const previousAttachments = drafts.getDraft(draftId).attachments;
    const attachments = previousAttachments.filter(({ id }) => id !== attachmentId);
    const isSaved = await drafts.updateDraft(draftId, { attachments });
    if (isSaved) await attachmentFiles.releaseAttachments(previousAttachments);
  }

  return {
    addCameraImage,
    pickGalleryImages,
    addGalleryImages,
    recoverPickedImages,
    addPickedPdf,
    removeAttachment,
  };
}
