import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { GradientFill } from "@/components/common/GradientFill";
import { Icon } from "@/components/common/Icon";
import { Column, Row } from "@/components/common/Layout";
import { Pill } from "@/components/common/Pill";
import { Touchable } from "@/components/common/Touchable";
import { TrendChart } from "@/components/map/TrendChart";
import { DEFAULT_HOTSPOT_FILTER, getDayNumber, getTrend } from "@/domain/hotspot";
import { getSourceWarning } from "@/domain/sensorStatus";
import { useFeedStatus } from "@/hooks/useFeedStatus";
import { useHotspots } from "@/hooks/useHotspots";
import { useNow } from "@/hooks/useNow";
import { RADIUS, SPACING } from "@/theme";
import { formatNumber } from "@/utils/formatNumber";

export function FireMapCard() {
  const { t } = useTranslation();
  const now = useNow();
  const hotspotsState = useHotspots();
  const { hotspots, feed } = hotspotsState;
  const { fetchedAt, utcOffsetMinutes, sensorStatuses } = feed;
  const status = useFeedStatus(hotspotsState);
  const trend = useMemo(
    () => getTrend(hotspots, DEFAULT_HOTSPOT_FILTER, fetchedAt ?? 0, utcOffsetMinutes),
    [hotspots, fetchedAt, utcOffsetMinutes],
  );

  const [previousCount = 0, lastCount = 0] = trend.slice(-2).map(({ count }) => count);
  const todayNumber = getDayNumber(now, utcOffsetMinutes);
  const endsToday = trend.at(-1)?.dayNumber === todayNumber;
  const sourceWarning = getSourceWarning(sensorStatuses, "both", now, t);

  return (
    <Touchable style={styles.card} onPress={() => router.navigate("/map")}>
      <GradientFill tone="summary" radius={RADIUS.lg} />
      <Row>
        <Icon name="map" color="fireOnSummary" />
        <Row fills wraps isSpread gap="xs">
          <AppText variant="cardTitle" color="onGradient">
            {t("map.title")}
          </AppText>
          {status.kind === "outdated" && (
            <Pill
              tone="warning"
              icon="cloud-offline"
              label={t("common.asOf", { time: status.time })}
            />
          )}
          {status.kind === "current" && (
            <AppText variant="small" color="onGradientMuted">
              {t("common.updated", { time: status.time })}
            </AppText>
          )}
        </Row>
        <Icon name="chevron-forward" color="onGradient" />
      </Row>
      {fetchedAt === undefined ? (
        <AppText color="onGradientMuted" style={styles.placeholder}>
          {t(status.kind === "loading" ? "map.loading" : "map.neverLoadedHint")}
        </AppText>
      ) : (
        <Row style={styles.figures}>
          <Column fills>
            <AppText variant="display" color="onGradient" isLatin>
              {formatNumber(lastCount)}
            </AppText>
            <AppText variant="captionBold" color="onGradient">
              {t(endsToday ? "home.hotspotsToday" : "home.hotspotsThatDay", { count: lastCount })}
            </AppText>
            <AppText variant="small" color="onGradientMuted">
              {t(endsToday ? "home.hotspotsYesterday" : "home.hotspotsDayBefore", {
                value: formatNumber(previousCount),
              })}
            </AppText>
          </Column>
          <TrendChart days={trend} todayNumber={todayNumber} isOnSummary />
        </Row>
      )}
      {sourceWarning && (
        <Row>
          <Pill tone="warning" icon="warning" label={sourceWarning} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.lg },
  figures: { alignItems: "flex-end" },
  placeholder: { minHeight: 80, paddingTop: SPACING.sm },
});
