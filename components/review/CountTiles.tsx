import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ReportCounts } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconDisc } from "@/components/common/IconDisc";
import { Row } from "@/components/common/Layout";
import { REPORT_TYPE_ICONS, STATUS_ICONS } from "@/components/reports/icons";
import { SPACING } from "@/theme";
import { formatNumber } from "@/utils/formatNumber";

export function CountTiles({ counts }: { counts: ReportCounts | undefined }) {
  const { t } = useTranslation();
  const tiles = [
    {
      label: t("review.toReview"),
      count: counts?.byStatus.submitted,
      icon: STATUS_ICONS.submitted,
      tone: "info",
    },
    {
      label: t("review.activeFires"),
      count: counts?.activeFireCount,
      icon: REPORT_TYPE_ICONS.fire,
      tone: "fire",
    },
    {
      label: t("review.closedToday"),
      count: counts?.closedTodayCount,
      icon: "checkmark-done",
      tone: "brand",
    },
  ] as const;

  return (
    <Row style={styles.tiles}>
      {tiles.map(({ label, count, icon, tone }) => (
        <Card key={label} accessible style={styles.tile}>
          <Row gap="xs" isSpread wraps>
            <AppText variant="heading" isLatin>
              {count === undefined ? "–" : formatNumber(count)}
            </AppText>
            <IconDisc icon={icon} tone={tone} size={32} />
          </Row>
          <AppText variant="smallBold" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch", paddingHorizontal: SPACING.md },
  tile: { flex: 1, gap: SPACING.xs, padding: SPACING.compact },
});
