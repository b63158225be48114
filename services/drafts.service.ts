import { createStore } from "zustand/vanilla";

import type { ReportType } from "@/api/types";
import type { Device } from "@/device/types";
import { type Draft, draftSchema, hasSameContent } from "@/domain/draft";
import type { ReportLocation } from "@/domain/location";
import { DEFAULT_FORM_VALUES } from "@/domain/reportForm";
import { createCollectionStore } from "@/stores/collectionStore";

import type { OutboxService } from "./outbox.service";
import { createTable } from "./storage.service";

export type DraftsService = ReturnType<typeof createDraftsService>;

export function createDraftsService(device: Device, userId: string, outbox: OutboxService) {
  const store = createCollectionStore<Draft>();
  /** True by draft id while the latest change is in memory only. */
  const saveFailureStore = createStore<Record<string, boolean>>(() => ({}));
  const table = createTable(device, { name: `users/${userId}/drafts`, schema: draftSchema });

  async function loadDrafts(): Promise<{ unreadableCount: number }> {
    const { values, unreadableCount } = await table.readAll();
    store.putItems(values);
    // Submit writes the outbox item and then removes the draft; the process can end in between.
    for (const { id, revision } of values) {
      const submittedRevision = outbox.getReportItem(id)?.draft.revision ?? -1;
      if (revision <= submittedRevision) await removeDraft(id);
    }
    return { unreadableCount };
  }

  /** An edit of a queued report starts from its submitted draft, and is stored at the first change. */
  function getDraft(id: string): Draft {
    const draft = store.getState()[id] ?? outbox.getReportItem(id)?.draft;
    if (!draft) throw new Error(`draft ${id} does not exist`);
    return draft;
  }

  /** Resolves to whether the draft reached the disk. The form keeps it either way. */
  async function saveDraft(draft: Draft): Promise<boolean> {
    store.putItems([draft]);
    const isSaved = await table.write(draft.id, draft).then(
      () => true,
      () => false,
    );
    saveFailureStore.setState({ [draft.id]: !isSaved });
    return isSaved;
  }

  function createDraft(id: string, type: ReportType, location: ReportLocation): Promise<boolean> {
    const capturedAt = new Date(device.clock.getTime()).toISOString();
    return saveDraft({
      id,
      revision: 0,
      type,
      capturedAt,
      location,
      values: DEFAULT_FORM_VALUES,
      attachments: [],
    });
  }

  async function updateDraft(id: string, changes: Partial<Draft>): Promise<boolean> {
    const previousDraft = getDraft(id);
    const draft = { ...previousDraft, ...changes, revision: previousDraft.revision + 1 };
    const submittedDraft = outbox.getReportItem(id)?.draft;
    if (!submittedDraft || !hasSameContent(draft, submittedDraft)) return saveDraft(draft);
    // An edit without a change is not kept, since it could later be filed as a second report.
    await removeDraft(id);
    saveFailureStore.setState({ [id]: false });
    return true;
  }

  async function removeDraft(id: string): Promise<void> {
    store.removeItem(id);
    await table.remove(id).catch((error) => device.logError(`removing draft ${id} failed`, error));
  }

  /** Keeps an edit of a report that the server has already accepted, as a draft with a new `id`. */
  async function keepUnsentEdit(edit: Draft, id: string): Promise<boolean> {
    if (outbox.getReportItem(id)) return true;
    const attachments = edit.attachments.map((attachment) => ({
      ...attachment,
      id: device.createUuid(),
    }));
    return saveDraft(store.getState()[id] ?? { ...edit, id, attachments, isUnsentEdit: true });
  }

  return {
    store,
    saveFailureStore,
    loadDrafts,
    getDraft,
    createDraft,
    updateDraft,
    removeDraft,
    keepUnsentEdit,
  };
}
