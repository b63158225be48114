import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Layout";
import { useColors } from "@/context/ThemeContext";
import type { TrendDay } from "@/domain/hotspot";

const MIN_BAR_HEIGHT = 3;

const APPEARANCES = {
  card: {
    maxHeight: 34,
    bar: "hotspotUnder24h",
    persistent: "hotspotOlder",
    today: "fire",
    label: "textSecondary",
  },
  summary: {
    maxHeight: 52,
    bar: "barOnSummary",
    persistent: "gradientHighlight",
    today: "fireOnSummary",
    label: "onGradientMuted",
  },
} as const;

interface Props {
  days: TrendDay[];
  todayNumber: number;
  /** On Home's dark card: weekday initials and no counts. */
  isOnSummary?: boolean;
}

/** Daily hotspot counts. The muted base of a bar is the probably industrial part. */
export function TrendChart({ days, todayNumber, isOnSummary }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const appearance = APPEARANCES[isOnSummary ? "summary" : "card"];
  const weekdays = t("date.weekdays", { returnObjects: true });
  const labels = isOnSummary ? t("date.weekdayInitials", { returnObjects: true }) : weekdays;
  const scale = appearance.maxHeight / Math.max(1, ...days.map(({ count }) => count));
  const description = days
    .map(({ weekdayIndex, count }) => `${weekdays[weekdayIndex]} ${count}`)
    .join(", ");

  return (
    <Row
      accessible
      role="img"
      aria-label={`${t("map.trend")}: ${description}`}
      fills
      style={styles.chart}
    >
      {days.map(({ dayNumber, weekdayIndex, count, persistentCount }) => {
        const isToday = dayNumber === todayNumber;
        const textProps = {
          variant: isToday ? "smallBold" : "small",
          color: appearance[isToday ? "today" : "label"],
          allowFontScaling: false,
          isCentered: true,
        } as const;
        return (
          <View key={dayNumber} style={styles.day}>
            {!isOnSummary && (
              <AppText {...textProps} isLatin>
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, count * scale),
                  backgroundColor: colors[appearance.persistent],
                },
              ]}
            >
              <View
                style={{
                  height: (count - persistentCount) * scale,
                  backgroundColor: colors[appearance[isToday ? "today" : "bar"]],
                }}
              />
            </View>
            <AppText {...textProps}>{labels[weekdayIndex]}</AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "flex-end", gap: 0 },
  day: { flex: 1, gap: 2 },
  bar: { marginHorizontal: 3, borderRadius: 5, overflow: "hidden" },
});
