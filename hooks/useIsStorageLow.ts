import { useSyncExternalStore } from "react";

import { useServices } from "@/context/AppContext";
import { isStorageLow } from "@/domain/photo";

/** Read at every render, and again when the user returns from freeing space in another app. */
export function useIsStorageLow(): boolean {
  const { files, lifecycle } = useServices().device;
  return useSyncExternalStore(lifecycle.onChange, () => isStorageLow(files.getFreeBytes()));
}
