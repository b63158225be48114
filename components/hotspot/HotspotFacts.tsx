import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { confidenceValues, type Hotspot } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { Column } from "@/components/common/Layout";
import { SPACING } from "@/theme";
import { formatAge, formatTime } from "@/utils/formatDate";

export function HotspotFacts({ hotspot, now }: { hotspot: Hotspot; now: number }) {
  const { t } = useTranslation();
  const { brightnessK, frpMw, confidence, acquiredAt } = hotspot;
  const level = { value: confidenceValues.indexOf(confidence) + 1, total: confidenceValues.length };
  const facts = [
    {
      label: t("hotspot.brightness"),
      value: `${brightnessK.toFixed(1)} K`,
      note: t("hotspot.power", { value: frpMw.toFixed(1) }),
    },
    {
      label: t("hotspot.confidence"),
      value: t(`confidence.${confidence}`),
      note: t("hotspot.level", level),
    },
    {
      label: t("hotspot.detected"),
      value: formatTime(acquiredAt),
      note: formatAge(acquiredAt, now, t),
    },
  ];

  return (
    <Card style={styles.card}>
      {facts.map(({ label, value, note }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider isVertical />}
          <Column accessible style={styles.fact}>
            <AppText variant="smallBold" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="subtitle" maxFontSizeMultiplier={1}>
              {value}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {note}
            </AppText>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACING.sm, padding: SPACING.compact },
  fact: { flexGrow: 1, flexShrink: 1 },
});
