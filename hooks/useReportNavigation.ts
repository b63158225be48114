import { router } from "expo-router";

import type { ReportType } from "@/api/types";
import { useServices } from "@/context/AppContext";

export function useReportNavigation() {
  const { device } = useServices();

  function openDraft(draftId: string, type: ReportType): void {
    // `navigate` reuses an open flow, so a double tap does not stack two.
    router.navigate({ pathname: "/compose", params: { draftId, type } });
  }

  return {
    openDraft,
    startReport: (type: ReportType) => openDraft(device.createUuid(), type),
    openReport: (id: string) => router.navigate({ pathname: "/report/[id]", params: { id } }),
  };
}
