import type { TFunction } from "i18next";

import type { SensorStatus } from "@/api/types";
import { formatShortDateTime } from "@/utils/formatDate";

import type { HotspotFilter } from "./hotspot";

/** Says which of the chosen sensors has no fresh data, so that a gap never reads as "no fires". */
export function getSourceWarning(
  statuses: SensorStatus[],
  chosenSensor: HotspotFilter["sensor"],
  now: number,
  t: TFunction,
): string | undefined {
  const warnings = statuses
    .filter(({ sensor, state }) => state !== "fresh" && ["both", sensor].includes(chosenSensor))
    .map(({ sensor, lastSuccessAt }) => {
      const name = t(`sensor.${sensor}`);
      return lastSuccessAt
        ? t("map.sourceStale", { name, time: formatShortDateTime(lastSuccessAt, now, t) })
        : t("map.sourceMissing", { name });
    });
  return warnings.length > 0 ? warnings.join(" · ") : undefined;
}
