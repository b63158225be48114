import { useIsFocused } from "expo-router";
import { useStore } from "zustand";

import { useServices } from "@/context/AppContext";

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.connectionType !== "none");
}

function useIsForeground(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isForeground);
}

/** Tab screens stay mounted, so being mounted does not mean being visible. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

export function useIsWaitingForWifi(): boolean {
  const { connectivity, session, settings } = useServices();
  const isSessionActive = useStore(session.store, (state) => state.session?.status === "active");
  const isCellular = useStore(connectivity.store, (state) => state.connectionType === "cellular");
  return useStore(settings.store, (state) => state.isWifiOnly) && isCellular && isSessionActive;
}
