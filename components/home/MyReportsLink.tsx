import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common/ListRow";
import { Pill } from "@/components/common/Pill";
import { getSyncState, getUnsyncedReports } from "@/domain/outbox";
import { useDrafts, useOutboxItems } from "@/hooks/useOutbox";
import { joinParts } from "@/utils/text";

export function MyReportsLink() {
  const { t } = useTranslation();
  const draftCount = useDrafts().length;
  const unsyncedReports = getUnsyncedReports(useOutboxItems());
  const failedCount = unsyncedReports.filter((item) => getSyncState(item) === "failed").length;
  const pendingCount = unsyncedReports.length - failedCount;
  const counts = joinParts(
    draftCount > 0 && t("home.draftCount", { count: draftCount }),
    pendingCount > 0 && t("home.pendingCount", { count: pendingCount }),
  );

  return (
    <ListRow
      isLarge
      icon="document-text"
      label={t("myReports.title")}
      description={counts || t("home.myReportsHint")}
      badge={
        failedCount > 0 && (
          <Pill
            tone="danger"
            icon="alert-circle"
            label={t("home.failedCount", { count: failedCount })}
          />
        )
      }
      onPress={() => router.navigate("/reports")}
    />
  );
}
