import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { Column, Row } from "@/components/common/Layout";
import { getDayNumber, type TrendDay } from "@/domain/hotspot";
import type { MapOptions } from "@/hooks/useFireMapContent";
import { useNow } from "@/hooks/useNow";
import { buildHotspotSvg, buildPinSvg } from "@/map/layers/markerSvg";
import type { MapHotspot } from "@/map/page/protocol";
import { SHADOWS, SPACING } from "@/theme";
import { formatNumber } from "@/utils/formatNumber";

import { LegendEntry } from "./LegendEntry";
import { TrendChart } from "./TrendChart";

const AGE_BANDS = ["under6h", "under24h", "under72h", "older"] as const;

interface Props {
  options: MapOptions;
  markers: MapHotspot[];
  trend: TrendDay[];
  utcOffsetMinutes: number;
}

/** The legend of the markers that are on the map, the total and the trend. */
export function MapSummary({ options, markers, trend, utcOffsetMinutes }: Props) {
  const { t } = useTranslation();
  const todayNumber = getDayNumber(useNow(), utcOffsetMinutes);
  const period = t(`hotspotPeriod.${options.periodHours}`);
  const kinds = new Set(
    markers.map(([, , , ageBand, isPersistent]) => (isPersistent ? "persistent" : ageBand)),
  );
  return (
    <Card style={styles.card}>
      <Row wraps style={styles.legend}>
        {AGE_BANDS.filter((band) => band === "under6h" || kinds.has(band)).map((band) => (
          <LegendEntry key={band} svg={buildHotspotSvg(band)} label={t(`hotspotAge.${band}`)} />
        ))}
        {kinds.has("persistent") && (
          <LegendEntry svg={buildHotspotSvg("persistent")} label={t("map.industrial")} />
        )}
        {options.showsFieldReports && (
          <LegendEntry svg={buildPinSvg("fire")} label={t("map.report")} />
        )}
      </Row>
      <Divider />
      <Row>
        <Column accessible style={styles.total}>
          <AppText variant="heading" isLatin allowFontScaling={false}>
            {formatNumber(markers.length)}
          </AppText>
          <AppText variant="small" color="textSecondary" allowFontScaling={false}>
            {t("map.hotspotsInPeriod", { count: markers.length, period })}
          </AppText>
        </Column>
        <TrendChart days={trend} todayNumber={todayNumber} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: SPACING.compact, paddingVertical: 10, ...SHADOWS.floating },
  legend: { rowGap: 2 },
  total: { minWidth: 60 },
});
