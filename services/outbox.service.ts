import { Mutex } from "async-mutex";

import type { GroundOutcome } from "@/api/types";
import type { Device } from "@/device/types";
import {
  isReportItem,
  isSynced,
  type OutboxItem,
  outboxItemSchema,
  type ReportItem,
} from "@/domain/outbox";
import { createCollectionStore } from "@/stores/collectionStore";

import { createTable } from "./storage.service";

export type OutboxService = ReturnType<typeof createOutboxService>;

/** Holds what a user has submitted, from Submit until 30 days after the server accepted it. */
export function createOutboxService(device: Device, userId: string) {
  const store = createCollectionStore<OutboxItem>();
  const table = createTable(device, {
    name: `users/${userId}/outbox`,
    schema: outboxItemSchema,
    hasFileCopies: true,
  });
  const mutex = new Mutex();

  async function loadItems(): Promise<{ unreadableCount: number }> {
    const { values, unreadableCount } = await table.readAll();
    store.putItems(values);
    return { unreadableCount };
  }

  async function repairFileCopies(): Promise<void> {
    for (const item of store.getItems()) {
      if (!isSynced(item)) await table.repairFileCopy(item.id);
    }
  }

  function getReportItem(id: string): ReportItem | undefined {
    const item = store.getState()[id];
    return isReportItem(item) ? item : undefined;
  }

  /** Every read-modify-write of an item runs inside this, so an edit cannot interleave with a reply. */
  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(operation);
  }

  /** The item is visible to the sender only once it is on disk. */
  async function saveItem(item: OutboxItem): Promise<void> {
    await table.write(item.id, item);
    store.putItems([item]);
  }

  /** Tolerates a failed write: a full phone must keep sending, and a repeated send is harmless. */
  async function saveProgress(item: OutboxItem): Promise<void> {
    await table
      .write(item.id, item)
      .catch((error) => device.logError(`saving the progress of item ${item.id} failed`, error));
    store.putItems([item]);
  }

  async function removeItem(id: string): Promise<void> {
    await table.remove(id);
    store.removeItem(id);
  }

  function createItemFields(id = device.createUuid()) {
    const lastSequence = store.getItems().reduce((max, item) => Math.max(max, item.sequence), 0);
    const createdAt = new Date(device.clock.getTime()).toISOString();
    return { id, sequence: lastSequence + 1, createdAt, failureCount: 0 };
  }

  function addComment(reportId: string, text: string): Promise<void> {
    return runExclusive(() => saveItem({ ...createItemFields(), kind: "comment", reportId, text }));
  }

  function addVerification(outcome: GroundOutcome, hotspotIds: string[]): Promise<void> {
    return runExclusive(() =>
      saveItem({ ...createItemFields(), kind: "verification", outcome, hotspotIds }),
    );
  }

  return {
    store,
    loadItems,
    getReportItem,
    runExclusive,
    saveItem,
    saveProgress,
    removeItem,
    createItemFields,
    addComment,
    addVerification,
    repairFileCopies,
  };
}
