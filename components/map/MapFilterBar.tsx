import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sensorValues } from "@/api/types";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Layout";
import { HOTSPOT_PERIODS_HOURS } from "@/domain/hotspot";
import { RADIUS, SHADOWS } from "@/theme";

import { LayersSheet, type MapOptionsProps } from "./LayersSheet";
import { SegmentedControl } from "./SegmentedControl";

const SENSOR_CHOICES = ["both", ...sensorValues] as const;

export function MapFilterBar({ options, onChange }: MapOptionsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row>
        <SegmentedControl
          options={HOTSPOT_PERIODS_HOURS.map((value) => ({
            value,
            label: t(`hotspotPeriod.${value}`),
          }))}
          selection={options.periodHours}
          onSelect={(periodHours) => onChange({ periodHours })}
        />
        <Button
          isCompact
          variant="secondary"
          icon="layers"
          label={t("map.layers")}
          style={styles.layersButton}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <Row>
        <SegmentedControl
          options={SENSOR_CHOICES.map((value) => ({ value, label: t(`sensor.${value}`) }))}
          selection={options.sensor}
          onSelect={(sensor) => onChange({ sensor })}
        />
      </Row>
      {isSheetOpen && (
        <LayersSheet options={options} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layersButton: { borderWidth: 0, borderRadius: RADIUS.pill, ...SHADOWS.floating },
});
