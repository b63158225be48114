import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/common/ListRow";
import { Pill } from "@/components/common/Pill";
import { STATUS_ICONS } from "@/components/reports/icons";
import { useSession } from "@/context/SignedInContext";
import { useAsOfLabel } from "@/hooks/useAsOfLabel";
import { useReportCounts } from "@/hooks/useReportCounts";
import { formatNumber } from "@/utils/formatNumber";

export function ReviewLink() {
  const { t } = useTranslation();
  const { role } = useSession().user;
  const query = useReportCounts();
  const asOfLabel = useAsOfLabel(query);
  const newCount = query.data?.byStatus.submitted ?? 0;

  return (
    <ListRow
      isLarge
      icon="shield-checkmark"
      label={t("review.title")}
      description={
        asOfLabel ?? t(role === "admin" ? "home.reviewStateHint" : "home.reviewDivisionHint")
      }
      badge={
        newCount > 0 && (
          <Pill
            tone="info"
            icon={STATUS_ICONS.submitted}
            label={t("home.newCount", { value: formatNumber(newCount) })}
          />
        )
      }
      onPress={() => router.navigate("/review")}
    />
  );
}
