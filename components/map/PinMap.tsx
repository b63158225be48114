import { useMemo } from "react";

import type { ReportType } from "@/api/types";

import { OfflineMap } from "./OfflineMap";

const ZOOM = 10;
// The pin stands above its position, so this centres the pin itself in a thumbnail.
const PIN_HEIGHT = 44;

interface Props {
  reportType: ReportType;
  lat: number;
  lng: number;
  isStatic?: boolean;
}

/** A map centred on a report's pin. */
export function PinMap({ reportType, lat, lng, isStatic }: Props) {
  const content = useMemo(() => {
    const position = { lat, lng };
    return {
      pin: { reportType, position, isEditable: false },
      camera: { kind: "center", position, zoom: ZOOM } as const,
    };
  }, [reportType, lat, lng]);
  return <OfflineMap {...content} isStatic={isStatic} topInset={PIN_HEIGHT} />;
}
