import { useEffect, useState } from "react";

import type { Permission, PermissionStatus } from "@/device/types";

import { useIsScreenVisible } from "./useConnectivity";

/** Reads the status again whenever the screen returns, as from the system settings. */
export function usePermission(permission: Permission) {
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible) void permission.getPermission().then(setStatus);
  }, [isVisible, permission]);

  async function requestPermission(): Promise<boolean> {
    const newStatus = await permission.requestPermission();
    setStatus(newStatus);
    return newStatus === "granted";
  }

  return { status, isDenied: status === "denied" || status === "blocked", requestPermission };
}

export type PermissionState = ReturnType<typeof usePermission>;
