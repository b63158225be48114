import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Layout";
import { RowGroup } from "@/components/common/RowGroup";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Sheet } from "@/components/common/Sheet";
import { SwitchRow } from "@/components/common/SwitchRow";
import type { MapOptions } from "@/hooks/useFireMapContent";
import { buildHotspotSvg, buildPinSvg } from "@/map/layers/markerSvg";

import { LegendEntry } from "./LegendEntry";

const TOGGLES = [
  { name: "showsHeat", icon: { material: "blur" } },
  { name: "showsFieldReports", icon: "location" },
  { name: "includesLowConfidence", icon: "help-circle" },
] as const;

export interface MapOptionsProps {
  options: MapOptions;
  onChange(changes: Partial<MapOptions>): void;
}

export function LayersSheet({ options, onChange, onClose }: MapOptionsProps & { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("map.layers")} onClose={onClose}>
      <ScrollView>
        <Column gap="compact">
          <RowGroup>
            {TOGGLES.map(({ name, icon }) => (
              <SwitchRow
                key={name}
                icon={icon}
                label={t(`map.toggles.${name}.label`)}
                description={t(`map.toggles.${name}.hint`)}
                isOn={options[name]}
                onChange={(isOn) => onChange({ [name]: isOn })}
              />
            ))}
          </RowGroup>
          <SectionLabel label={t("map.otherMarkers")} />
          <Card>
            <LegendEntry isLarge svg={buildHotspotSvg("persistent")} label={t("map.persistent")} />
            <LegendEntry
              isLarge
              svg={buildHotspotSvg("under24h", "confirmed")}
              label={t("verificationOutcome.fire_confirmed")}
            />
            <LegendEntry
              isLarge
              svg={buildHotspotSvg("under24h", "dismissed")}
              label={t("map.dismissed")}
            />
            <LegendEntry isLarge svg={buildPinSvg("fire", true)} label={t("map.closedReport")} />
          </Card>
        </Column>
      </ScrollView>
    </Sheet>
  );
}
