import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useUserServices } from "@/context/SignedInContext";
import { applyLocalOutcomes } from "@/domain/verification";
import type { HotspotsState } from "@/services/hotspots.service";

import { useIsOnline, useIsScreenVisible } from "./useConnectivity";
import { useNow } from "./useNow";
import { useOutboxItems } from "./useOutbox";

/** The cached week of hotspots, refreshed when due for as long as the screen is visible. */
export function useHotspots(): HotspotsState {
  const { hotspots: service } = useUserServices();
  const state = useStore(service.store);
  const items = useOutboxItems();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const now = useNow();

  useEffect(() => {
    if (isVisible) void service.refreshHotspots();
  }, [service, isVisible, isOnline, now]);

  const { fetchedAt = 0 } = state.feed;
  const hotspots = useMemo(
    () => applyLocalOutcomes(state.hotspots, items, fetchedAt),
    [state.hotspots, items, fetchedAt],
  );
  return { ...state, hotspots };
}
