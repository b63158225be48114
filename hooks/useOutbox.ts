import { useMemo } from "react";
import { useStore } from "zustand";

import { useUserServices } from "@/context/SignedInContext";
import type { Draft } from "@/domain/draft";
import {
  getSyncState,
  isReportItem,
  type OutboxItem,
  type ReportItem,
  type SyncState,
} from "@/domain/outbox";

export function useOutboxItems(): OutboxItem[] {
  const items = useStore(useUserServices().outbox.store);
  return useMemo(() => Object.values(items), [items]);
}

export function useReportItem(id: string): ReportItem | undefined {
  const item = useStore(useUserServices().outbox.store, (items) => items[id]);
  return isReportItem(item) ? item : undefined;
}

export function useDrafts(): Draft[] {
  const drafts = useStore(useUserServices().drafts.store);
  return useMemo(() => Object.values(drafts), [drafts]);
}

/** The stored draft, or the submitted draft of a queued report that is about to be edited. */
export function useDraft(id: string): Draft | undefined {
  const item = useReportItem(id);
  return useStore(useUserServices().drafts.store, (drafts) => drafts[id]) ?? item?.draft;
}

/** A report without an outbox item is one that only the server holds. */
export function useSyncState(item: OutboxItem | undefined): SyncState {
  const isSending = useStore(
    useUserServices().sync.store,
    ({ recordItemId, uploadItemId }) => recordItemId === item?.id || uploadItemId === item?.id,
  );
  return item ? getSyncState(item, isSending) : "synced";
}
