import type { Device } from "@/device/types";
import type { LocalAttachment } from "@/domain/attachment";
import { isReportItem } from "@/domain/outbox";

import type { DraftsService } from "./drafts.service";
import type { OutboxService } from "./outbox.service";

interface Dependencies {
  device: Device;
  userId: string;
  drafts: DraftsService;
  outbox: OutboxService;
}

export type AttachmentFilesService = ReturnType<typeof createAttachmentFilesService>;

/** Owns a user's attachment directory. A file is removed only when nothing refers to it. */
export function createAttachmentFilesService({ device, userId, drafts, outbox }: Dependencies) {
  const directoryPath = `attachments/${userId}`;
  const importingPaths = new Set<string>();

  async function removeUnreferencedFiles(paths: string[]): Promise<void> {
    const owners = [...drafts.store.getItems(), ...outbox.store.getItems().filter(isReportItem)];
    const ownedPaths = owners.flatMap(({ attachments }) =>
      attachments.map(({ localPath }) => localPath),
    );
    const referencedPaths = new Set([...ownedPaths, ...importingPaths]);
    for (const path of paths) {
      if (!referencedPaths.has(path)) await device.files.removeFile(path);
    }
  }

  async function removeOrphanedFiles(): Promise<void> {
    const fileNames = await device.files.listFileNames(directoryPath);
    await removeUnreferencedFiles(fileNames.map((fileName) => `${directoryPath}/${fileName}`));
  }

  /** The file stays only if `addReference` has added its path to a draft. */
  async function importFile(
    sourceUri: string,
    fileName: string,
    addReference: (path: string) => Promise<void>,
  ): Promise<void> {
    const path = `${directoryPath}/${fileName}`;
    importingPaths.add(path);
    try {
      await device.files.importFile(sourceUri, path);
      await addReference(path);
    } finally {
      importingPaths.delete(path);
      await removeUnreferencedFiles([path]);
    }
  }

  function releaseAttachments(attachments: LocalAttachment[]): Promise<void> {
    return removeUnreferencedFiles(attachments.map(({ localPath }) => localPath));
  }

  return { importFile, releaseAttachments, removeOrphanedFiles };
}
