import { buildHotspotSvg, buildPinSvg } from "@/map/layers/markerSvg";

import { Legend } from "../common/Legend";
import { t } from "../i18n";
import { MarkerImage } from "./MarkerImage";

const AGE_BANDS = ["under6h", "under24h", "under72h", "older"] as const;

export function HotspotLegend({ hasFireReports = false }: { hasFireReports?: boolean }) {
  const markers = [
    ...AGE_BANDS.map((ageBand) => ({
      label: t(`hotspotAge.${ageBand}`),
      svg: buildHotspotSvg(ageBand),
    })),
    { label: t("map.industrial"), svg: buildHotspotSvg("persistent") },
    ...(hasFireReports ? [{ label: "Field report", svg: buildPinSvg("fire") }] : []),
  ];
  return (
    <Legend
      gap="4px 10px"
      px={8}
      items={markers.map(({ label, svg }) => ({
        label,
        symbol: <MarkerImage svg={svg} height={18} />,
      }))}
    />
  );
}
