import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";

import type { Hotspot } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { IconDisc } from "@/components/common/IconDisc";
import { Column, Row } from "@/components/common/Layout";
import { Notice } from "@/components/common/Notice";
import { Pill } from "@/components/common/Pill";
import { SheetPanel } from "@/components/common/SheetPanel";
import { useColors } from "@/context/ThemeContext";
import { getBearingDeg, getCompassPoint, getDistanceM } from "@/domain/geodesy";
import { getAgeBand, getCoveredHotspotIds } from "@/domain/hotspot";
import type { LocationFix } from "@/domain/location";
import { useNow } from "@/hooks/useNow";
import { RADIUS, SPACING } from "@/theme";
import { formatDistance, formatPosition } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { HotspotFacts } from "./HotspotFacts";
import { ReportFireButton } from "./ReportFireButton";
import { VerificationSheet } from "./VerificationSheet";

interface Props {
  hotspot: Hotspot;
  shownHotspots: Hotspot[];
  sensorLabel: string | undefined;
  fix: LocationFix | null;
  onLayout(event: LayoutChangeEvent): void;
  onClose(): void;
}

export function HotspotSheet(props: Props) {
  const { hotspot, shownHotspots, sensorLabel, fix, onLayout, onClose } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const [isVerifying, setIsVerifying] = useState(false);
  const { verificationOutcome: outcome, isPersistent } = hotspot;
  const ageBand = getAgeBand(hotspot.acquiredAt, now);
  const direction =
    fix &&
    t("hotspot.fromYou", {
      distance: formatDistance(getDistanceM(fix, hotspot), t),
      direction: t(`compass.${getCompassPoint(getBearingDeg(fix, hotspot))}`),
    });

  return (
    <View style={styles.container} onLayout={onLayout}>
      <SheetPanel style={styles.panel}>
        <Row gap="compact">
          <IconDisc
            icon={{ material: isPersistent ? "factory" : "fire" }}
            tone={isPersistent ? "neutral" : "fire"}
            size={52}
          />
          <Column fills>
            <AppText role="heading" variant="subtitle">
              {t("hotspot.title")}
            </AppText>
            <Row wraps gap="xs">
              <Pill
                tone={ageBand === "older" ? "neutral" : "fire"}
                label={t(`hotspotAge.${ageBand}`)}
              />
              <AppText variant="small" color="textSecondary">
                {joinParts(t(`sensor.${hotspot.sensor}`), sensorLabel)}
              </AppText>
            </Row>
          </Column>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.details}>
          {outcome && (
            <Notice
              tone={outcome === "fire_confirmed" ? "fire" : "brand"}
              icon="shield-checkmark"
              title={t("hotspot.checked", { outcome: t(`verificationOutcome.${outcome}`) })}
            />
          )}
          {isPersistent && (
            <Notice
              tone="neutral"
              icon={{ material: "factory" }}
              title={t("map.persistent")}
              text={t("hotspot.persistentText")}
            />
          )}
          <Row
            accessible
            gap="compact"
            style={[styles.position, { backgroundColor: colors.surface }]}
          >
            <IconDisc icon="navigate" tone="info" size={40} />
            <Column fills>
              <AppText variant="cardTitle">{direction ?? t("hotspot.distanceUnknown")}</AppText>
              <AppText variant="small" color="textSecondary">
                {formatPosition(hotspot)}
              </AppText>
            </Column>
          </Row>
          <HotspotFacts hotspot={hotspot} now={now} />
        </ScrollView>
        <Column gap="sm">
          <ReportFireButton
            hotspot={hotspot}
            shownHotspots={shownHotspots}
            fix={fix}
            onStarted={onClose}
          />
          <Button
            isCompact
            variant="secondary"
            icon="walk"
            label={t("hotspot.verify")}
            onPress={() => setIsVerifying(true)}
          />
        </Column>
      </SheetPanel>
      {isVerifying && (
        <VerificationSheet
          hotspotIds={getCoveredHotspotIds(hotspot, shownHotspots)}
          outcome={outcome}
          onClose={() => setIsVerifying(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, bottom: 0, maxHeight: "75%" },
  panel: { flexShrink: 1 },
  details: { gap: SPACING.sm },
  position: { padding: SPACING.compact, borderRadius: RADIUS.lg },
});
