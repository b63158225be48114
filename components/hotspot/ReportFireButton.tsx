import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Hotspot } from "@/api/types";
import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useServices } from "@/context/AppContext";
import { useUserServices } from "@/context/SignedInContext";
import { createHotspotLocation } from "@/domain/hotspot";
import type { LocationFix } from "@/domain/location";
import { useReportNavigation } from "@/hooks/useReportNavigation";

interface Props {
  hotspot: Hotspot;
  shownHotspots: Hotspot[];
  fix: LocationFix | null;
  onStarted(): void;
}

export function ReportFireButton({ hotspot, shownHotspots, fix, onStarted }: Props) {
  const { t } = useTranslation();
  const { device, location } = useServices();
  const { drafts } = useUserServices();
  const { openDraft } = useReportNavigation();
  // One id for this sheet, so that a double tap makes one draft.
  const [draftId] = useState(device.createUuid);
  const [isRefused, setIsRefused] = useState(false);

  async function startFireReport(): Promise<void> {
    if (!fix && !(await location.requestPermission())) return setIsRefused(true);
    void drafts.createDraft(draftId, "fire", createHotspotLocation(hotspot, shownHotspots, fix));
    onStarted();
    openDraft(draftId, "fire");
  }

  return (
    <>
      <Button
        tone="fire"
        icon={{ material: "fire" }}
        label={t("hotspot.reportFire")}
        onPress={startFireReport}
      />
      {isRefused && (
        <ConfirmDialog
          icon={{ material: "map-marker-off" }}
          tone="warning"
          title={t("location.deniedTitle")}
          text={t("location.deniedHint")}
          confirmLabel={t("common.openSettings")}
          onConfirm={device.lifecycle.openAppSettings}
          onClose={() => setIsRefused(false)}
        />
      )}
    </>
  );
}
