import { useTranslation } from "react-i18next";

import { Pill } from "@/components/common/Pill";
import { isReportItem, type OutboxItem } from "@/domain/outbox";
import { useSyncState } from "@/hooks/useOutbox";

const APPEARANCES = {
  local: { tone: "warning", icon: "time" },
  uploading: { tone: "info", icon: "cloud-upload" },
  synced: { tone: "brand", icon: "cloud-done" },
  failed: { tone: "danger", icon: "alert-circle" },
} as const;

export function SyncPill({ item }: { item: OutboxItem | undefined }) {
  const { t } = useTranslation();
  const syncState = useSyncState(item);
  const label =
    syncState === "uploading" && isReportItem(item) && item.isRecordAccepted
      ? t("sync.uploadingFile", {
          value: item.uploadedAttachmentIds.length + 1,
          total: item.record.attachmentIds.length,
        })
      : t(`sync.${syncState}`);
  return <Pill {...APPEARANCES[syncState]} label={label} />;
}
