import { CloseButton, Group } from "@mantine/core";

import type { Hotspot } from "@/api/types";
import { formatDateTime } from "@/utils/formatDate";
import { formatPosition } from "@/utils/formatNumber";

import { FieldGrid } from "../common/FieldGrid";
import { IconDisc } from "../common/IconDisc";
import { SatelliteIcon } from "../common/icons";
import { RowText } from "../common/RowText";
import { t } from "../i18n";
import { MapOverlay } from "./MapOverlay";

export function HotspotCard({ hotspot, onClose }: { hotspot: Hotspot; onClose: () => void }) {
  const { acquiredAt, sensor, brightnessK, frpMw, confidence, verificationOutcome, isPersistent } =
    hotspot;
  const fields = [
    { label: t("hotspot.detected"), value: formatDateTime(acquiredAt, t) },
    { label: "Source", value: t(`sensor.${sensor}`) },
    { label: t("hotspot.brightness"), value: `${brightnessK.toFixed(1)} K` },
    { label: "Power", value: `${frpMw.toFixed(1)} MW` },
    { label: t("hotspot.confidence"), value: t(`confidence.${confidence}`) },
    {
      label: "Ground check",
      value: verificationOutcome ? t(`verificationOutcome.${verificationOutcome}`) : "Not yet",
    },
  ];
  return (
    <MapOverlay role="region" aria-label="Hotspot details" left={12} bottom={32} w={320} p="md">
      <Group gap="sm" mb="sm" wrap="nowrap">
        <IconDisc icon={SatelliteIcon} tone={isPersistent ? "neutral" : "fire"} size={40} />
        <RowText
          title={isPersistent ? t("map.persistent") : t("hotspot.title")}
          caption={formatPosition(hotspot)}
        />
        <CloseButton aria-label={t("common.close")} onClick={onClose} />
      </Group>
      <FieldGrid fields={fields} spacing="xs" fz="sm" />
    </MapOverlay>
  );
}
