import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Divider } from "@/components/common/Divider";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Layout";
import { useColors } from "@/context/ThemeContext";
import { countPendingItems } from "@/domain/outbox";
import { useIsOnline } from "@/hooks/useConnectivity";
import { useOutboxItems } from "@/hooks/useOutbox";
import { RADIUS, SPACING, TONES } from "@/theme";

import { type Indicator, useGpsIndicator } from "./useGpsIndicator";

export function StatusStrip() {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const gpsIndicator = useGpsIndicator();
  const pendingCount = countPendingItems(useOutboxItems());

  const indicators: Indicator[] = [
    isOnline
      ? { icon: "cellular", tone: "brand", label: t("home.online") }
      : { icon: "cloud-offline", tone: "warning", label: t("home.offline") },
    pendingCount > 0
      ? { icon: "time", tone: "warning", label: t("home.pendingCount", { count: pendingCount }) }
      : { icon: "cloud-done", tone: "brand", label: t("home.allSent") },
    gpsIndicator,
  ];

  return (
    <Row
      gap="xs"
      style={[styles.strip, { backgroundColor: isOnline ? colors.surface : colors.warningTint }]}
    >
      {indicators.map(({ icon, tone, label }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider isVertical />}
          <Row style={styles.indicator}>
            <Icon name={icon} size={18} color={TONES[tone].foreground} />
            <AppText variant="captionBold" maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Row>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.md, paddingHorizontal: SPACING.xs, paddingVertical: 13 },
  indicator: { flexGrow: 1, flexShrink: 1, gap: 5, justifyContent: "center" },
});
