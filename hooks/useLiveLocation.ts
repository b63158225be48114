import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/AppContext";
import type { LocationState } from "@/services/location.service";

import { useIsScreenVisible } from "./useConnectivity";

/** Keeps the GPS on while the calling screen is visible. It never prompts for permission. */
export function useLiveLocation(): LocationState {
  const { location } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? location.acquireWatch() : undefined), [isVisible, location]);
  return useStore(location.store);
}
