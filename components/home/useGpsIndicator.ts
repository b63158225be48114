import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/common/Icon";
import { isAccuracyGood } from "@/domain/location";
import { useLiveLocation } from "@/hooks/useLiveLocation";
import { isLocationRefused } from "@/services/location.service";
import type { Tone } from "@/theme";
import { formatAccuracy } from "@/utils/formatNumber";

export interface Indicator {
  icon: IconName;
  tone: Tone;
  label: string;
}

export function useGpsIndicator(): Indicator {
  const { t } = useTranslation();
  const { permission, isEnabled, fix } = useLiveLocation();
  if (!isEnabled || isLocationRefused(permission)) {
    return { icon: { material: "crosshairs-off" }, tone: "danger", label: t("home.gpsOff") };
  }
  if (!fix?.accuracyM) {
    return { icon: { material: "crosshairs" }, tone: "neutral", label: t("home.gpsSearching") };
  }
  const label = t("home.gpsAccuracy", { accuracy: formatAccuracy(fix.accuracyM, t) });
  return isAccuracyGood(fix.accuracyM)
    ? { icon: { material: "crosshairs-gps" }, tone: "brand", label }
    : { icon: { material: "crosshairs-question" }, tone: "warning", label };
}
