import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/context/AppContext";

import { type PermissionState, usePermission } from "./usePermission";

/**
 * Asks for location and then notifications at the first sign-in, rather than during the first fire.
 * Android drops a prompt that overlaps another. Returns the notification permission.
 */
export function usePermissionPrompts(): PermissionState {
  const { device, location } = useServices();
  const notificationPermission = usePermission(device.push);

  const showPrompts = useEffectEvent(async () => {
    if ((await device.location.getPermission()) === "undetermined") {
      await location.requestPermission();
    }
    // Android 13 reports "denied" before its first prompt, and "blocked" after the second refusal.
    if (["undetermined", "denied"].includes(await device.push.getPermission())) {
      await notificationPermission.requestPermission();
    }
  });

  useEffect(() => {
    void showPrompts();
  }, []);

  return notificationPermission;
}
