import type { TFunction } from "i18next";

import type { Hotspot } from "@/api/types";
import { getBounds, getDistanceM, type Position } from "@/domain/geodesy";
import { getAgeBand } from "@/domain/hotspot";
import type { CameraCommand, MapSelection } from "@/map/page/protocol";
import { formatDistance } from "@/utils/formatNumber";

const MAX_PATROL_DISTANCE_M = 30_000;
const SELECTION_MAX_ZOOM = 14;

export function buildSelection(
  hotspot: Hotspot,
  userPosition: Position | null,
  now: number,
  t: TFunction,
): MapSelection {
  return {
    lat: hotspot.lat,
    lng: hotspot.lng,
    ageBand: getAgeBand(hotspot.acquiredAt, now),
    distanceLabel: userPosition && formatDistance(getDistanceM(userPosition, hotspot), t),
    userLabel: t("map.you"),
  };
}

/** Shows the way from the user to a hotspot that is within reach, and otherwise the hotspot alone. */
export function getSelectionCamera(hotspot: Hotspot, userPosition: Position | null): CameraCommand {
  const { lat, lng } = hotspot;
  if (!userPosition || getDistanceM(userPosition, hotspot) > MAX_PATROL_DISTANCE_M) {
    return { kind: "center", position: { lat, lng } };
  }
  const bounds = getBounds([hotspot, userPosition]);
  return { kind: "fitBounds", bounds, maxZoom: SELECTION_MAX_ZOOM };
}
