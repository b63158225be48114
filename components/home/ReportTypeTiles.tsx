import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type ReportType, reportTypeValues } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { GradientFill } from "@/components/common/GradientFill";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { Touchable } from "@/components/common/Touchable";
import { REPORT_TYPE_ICONS } from "@/components/reports/icons";
import { useReportNavigation } from "@/hooks/useReportNavigation";
import { RADIUS, SHADOWS, SPACING } from "@/theme";

export function ReportTypeTiles({ onStart }: { onStart?(): void }) {
  const { t } = useTranslation();
  const { startReport } = useReportNavigation();

  function handlePress(type: ReportType): void {
    onStart?.();
    startReport(type);
  }

  return (
    <Row style={styles.tiles}>
      {reportTypeValues.map((type) => (
        <Touchable
          key={type}
          aria-label={t(`reportType.${type}`)}
          accessibilityHint={t("home.newReport")}
          style={styles.tile}
          onPress={() => handlePress(type)}
        >
          <GradientFill tone={type} radius={RADIUS.lg} />
          <IconDisc icon={REPORT_TYPE_ICONS[type]} tone="onGradient" size={58} />
          <Column>
            <AppText variant="subtitle" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
              {t(`reportType.${type}`)}
            </AppText>
            <AppText variant="small" color="onGradient">
              {t(`home.tileHint.${type}`)}
            </AppText>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flex: 1,
    gap: SPACING.md,
    paddingVertical: 14,
    paddingLeft: 10,
    paddingRight: 2,
    borderRadius: RADIUS.lg,
    ...SHADOWS.button,
  },
});
