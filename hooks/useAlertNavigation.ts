import { router } from "expo-router";
import { useCallback } from "react";

import { useServices } from "@/context/AppContext";
import { useUserServices } from "@/context/SignedInContext";
import type { AlertTarget } from "@/domain/alert";

/** Returns the function that marks an alert as read and opens its report or its hotspots. */
export function useAlertNavigation(): (target: AlertTarget) => void {
  const { device } = useServices();
  const { alerts, hotspots } = useUserServices();

  return useCallback(
    ({ alertId, reportId, bbox }) => {
      if (alertId) void alerts.markRead([alertId]);
      alerts.dismissBanner();
      if (reportId) {
        router.push({ pathname: "/report/[id]", params: { id: reportId } });
      } else if (bbox) {
        void hotspots.refreshHotspots({ isForced: true });
        if (router.canDismiss()) router.dismissAll();
        // `focusId` makes a second tap on the same alert move the map again.
        router.navigate({ pathname: "/map", params: { bbox, focusId: device.createUuid() } });
      }
    },
    [alerts, hotspots, device],
  );
}
