import { Box, useComputedColorScheme, type BoxProps } from "@mantine/core";
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from "react";

import { createMapView, type MapView, type MapViewOptions } from "@/map/layers/mapView";
import type { MapConfiguration } from "@/map/layers/types";

import { t } from "../i18n";
import { MAP_ASSETS } from "./mapAssets";
import classes from "./MapCanvas.module.css";
import { MapViewContext } from "./mapViewContext";
import { ZoomControls } from "./ZoomControls";

type MapHandlers = Partial<Pick<MapViewOptions, "onHotspotTap" | "onFireReportTap" | "onMapTap">>;

interface MapCanvasProps extends BoxProps, MapHandlers {
  /** A printed map is light and has no controls. */
  isPrinted?: boolean;
  /** Layers and overlays, rendered once the map exists. */
  children?: ReactNode;
}

export function MapCanvas(props: MapCanvasProps) {
  const {
    isPrinted = false,
    onHotspotTap,
    onFireReportTap,
    onMapTap,
    children,
    ...boxProps
  } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [mapView, setMapView] = useState<MapView | null>(null);
  const colorScheme = useComputedColorScheme("light", { getInitialValueInEffect: false });
  const configuration = useMemo<MapConfiguration>(
    () => ({
      theme: isPrinted ? "light" : colorScheme,
      isInteractive: !isPrinted,
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
      attribution: t("map.attribution"),
      labels: t("map.markerLabels", { returnObjects: true }),
    }),
    [isPrinted, colorScheme],
  );
  const getLatestProps = useEffectEvent(() => ({
    configuration,
    onHotspotTap,
    onFireReportTap,
    onMapTap,
  }));

  useEffect(() => {
    const view = createMapView(containerRef.current!, {
      ...MAP_ASSETS,
      configuration: getLatestProps().configuration,
      onHotspotTap: (hotspotId) => getLatestProps().onHotspotTap?.(hotspotId),
      onFireReportTap: (reportId) => getLatestProps().onFireReportTap?.(reportId),
      onMapTap: (position) => getLatestProps().onMapTap?.(position),
    });
    setMapView(view);
    return view.destroy;
  }, []);

  useEffect(() => mapView?.configure(configuration), [mapView, configuration]);

  return (
    <Box pos="relative" {...boxProps}>
      <div ref={containerRef} role="application" aria-label="Map" className={classes.container} />
      {mapView && (
        <MapViewContext value={mapView}>
          {children}
          {!isPrinted && <ZoomControls />}
        </MapViewContext>
      )}
    </Box>
  );
}
