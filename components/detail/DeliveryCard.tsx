import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Layout";
import { navigateBack } from "@/components/common/PageHeader";
import { FailureActions } from "@/components/reports/FailureActions";
import { SyncPill } from "@/components/reports/SyncPill";
import { UploadMeter } from "@/components/reports/UploadMeter";
import { canEditReport, type ReportItem } from "@/domain/outbox";
import { getFailureText } from "@/domain/syncText";
import { useSyncState } from "@/hooks/useOutbox";
import { useReportNavigation } from "@/hooks/useReportNavigation";

/** The state of a report that is not synced yet, and what its author can do about it. */
export function DeliveryCard({ item }: { item: ReportItem }) {
  const { t } = useTranslation();
  const { openDraft } = useReportNavigation();
  const syncState = useSyncState(item);

  return (
    <Card borderColor={syncState === "failed" ? "danger" : undefined}>
      <Row wraps>
        <SyncPill item={item} />
        <UploadMeter item={item} />
      </Row>
      <AppText color="textSecondary">{getFailureText(item, t) ?? t("sync.savedOnPhone")}</AppText>
      {syncState === "failed" && <FailureActions item={item} onDeleted={navigateBack} />}
      {syncState === "local" && canEditReport(item) && (
        <Button
          isCompact
          variant="secondary"
          icon="pencil"
          label={t("common.edit")}
          onPress={() => openDraft(item.id, item.record.type)}
        />
      )}
    </Card>
  );
}
