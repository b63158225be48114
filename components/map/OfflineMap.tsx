import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeviceViews } from "@/context/AppContext";
import { useColors, useTheme } from "@/context/ThemeContext";
import { MAP_PAGE_HTML } from "@/map/page/html.generated";

import { buildConfigureMessages, type MapContent, MESSAGE_BUILDERS } from "./mapMessages";
import { type MapEvent, useMapBridge, useMapState } from "./useMapBridge";

interface Props extends MapContent {
  /** A thumbnail: no gestures, scale or attribution. */
  isStatic?: boolean;
  /** The heights that floating controls cover. */
  topInset?: number;
  bottomInset?: number;
  onEvent?(event: MapEvent): void;
}

/** The Leaflet page, filling its parent. */
export function OfflineMap({
  isStatic,
  topInset = 0,
  bottomInset = 0,
  onEvent,
  ...content
}: Props) {
  const { t } = useTranslation();
  const { WebView } = useDeviceViews();
  const { colorScheme } = useTheme();
  const backgroundColor = useColors().surface;
  const { webViewRef, connection, mountCount, handleMessage, remountPage } = useMapBridge(onEvent);

  const configuration = useMemo(
    () => ({
      theme: colorScheme,
      isInteractive: !isStatic,
      insets: { top: topInset, right: 0, bottom: bottomInset, left: 0 },
      attribution: isStatic ? "" : t("map.attribution"),
      labels: t("map.markerLabels", { returnObjects: true }),
    }),
    [colorScheme, isStatic, topInset, bottomInset, t],
  );

  // Effects run in this order, and the page needs its configuration first.
  useMapState(connection, configuration, buildConfigureMessages);
  useMapState(connection, content.boundaries, MESSAGE_BUILDERS.boundaries);
  useMapState(connection, content.camera, MESSAGE_BUILDERS.camera);
  useMapState(connection, content.hotspots, MESSAGE_BUILDERS.hotspots);
  useMapState(connection, content.isHeatVisible, MESSAGE_BUILDERS.isHeatVisible);
  useMapState(connection, content.fireReports, MESSAGE_BUILDERS.fireReports);
  useMapState(connection, content.userPosition, MESSAGE_BUILDERS.userPosition);
  useMapState(connection, content.pin, MESSAGE_BUILDERS.pin);
  useMapState(connection, content.selection, MESSAGE_BUILDERS.selection);

  return (
    <View
      aria-hidden={isStatic}
      style={[StyleSheet.absoluteFill, { backgroundColor }, isStatic && styles.static]}
    >
      <WebView
        key={mountCount}
        ref={webViewRef}
        html={MAP_PAGE_HTML}
        onMessage={handleMessage}
        onTerminate={remountPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: "none" },
});
