import { useLocalSearchParams } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { FireReport } from "@/api/types";
import { Column } from "@/components/common/Layout";
import { HotspotSheet } from "@/components/hotspot/HotspotSheet";
import { buildSelection, getSelectionCamera } from "@/components/hotspot/selection";
import { MapFilterBar } from "@/components/map/MapFilterBar";
import { MapStatus } from "@/components/map/MapStatus";
import { MapSummary } from "@/components/map/MapSummary";
import { OfflineMap } from "@/components/map/OfflineMap";
import type { MapEvent } from "@/components/map/useMapBridge";
import { type MapFocus, useMapViewState } from "@/components/map/useMapViewState";
import { ViewportButtons } from "@/components/map/ViewportButtons";
import { HIDDEN_TAB_BAR } from "@/components/tabs/FloatingTabBar";
import { getSourceWarning } from "@/domain/sensorStatus";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useBoundaries } from "@/hooks/useBoundaries";
import { useFeedStatus } from "@/hooks/useFeedStatus";
import { useShownFireReports, useShownHotspots } from "@/hooks/useFireMapContent";
import { useHotspots } from "@/hooks/useHotspots";
import { useLayoutHeight } from "@/hooks/useLayoutHeight";
import { useLiveLocation } from "@/hooks/useLiveLocation";
import { useNow } from "@/hooks/useNow";
import { useReportNavigation } from "@/hooks/useReportNavigation";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { useToast } from "@/hooks/useToast";
import { SPACING } from "@/theme";
import { formatAge } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

export default function FireMapScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { fix } = useLiveLocation();
  const { showToast } = useToast();
  const { openReport } = useReportNavigation();
  const [{ options, selectedId, camera }, updateView] =
    useMapViewState(useLocalSearchParams<MapFocus>());
  const hotspotsState = useHotspots();
  const { fetchedAt, sensorStatuses, utcOffsetMinutes } = hotspotsState.feed;
  const feedStatus = useFeedStatus(hotspotsState);
  const { shownHotspots, markers, trend } = useShownHotspots(hotspotsState, options, now);
  const fireMarkers = useShownFireReports(options);
  const boundaries = useBoundaries();

  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useTabBarInset() + SPACING.sm;
  const [topHeight, onTopLayout] = useLayoutHeight();
  const [bottomHeight, onBottomLayout] = useLayoutHeight();

  const selectedHotspot = shownHotspots.find(({ id }) => id === selectedId);
  const clearSelection = () => updateView({ selectedId: undefined });
  useBackHandler(selectedHotspot && clearSelection);

  function showFireReport({ id, stage, status, capturedAt }: FireReport): void {
    if (id) return openReport(id);
    showToast(
      joinParts(t(`fireStage.${stage}`), t(`status.${status}`), formatAge(capturedAt, now, t)),
      "info",
    );
  }

  function handleMapEvent(event: MapEvent): void {
    if (event.type === "hotspotTapped") {
      const hotspot = shownHotspots.find(({ id }) => id === event.hotspotId);
      if (hotspot) updateView({ selectedId: hotspot.id, camera: getSelectionCamera(hotspot, fix) });
    } else if (event.type === "fireReportTapped") {
      const marker = fireMarkers.find(({ id }) => id === event.reportId);
      if (marker) showFireReport(marker.report);
    } else {
      clearSelection();
    }
  }

  return (
    <Column fills>
      <Tabs.Screen options={{ tabBarStyle: selectedHotspot && HIDDEN_TAB_BAR }} />
      <OfflineMap
        topInset={topHeight}
        bottomInset={bottomHeight}
        boundaries={boundaries}
        hotspots={markers}
        isHeatVisible={options.showsHeat}
        fireReports={fireMarkers}
        userPosition={fix}
        selection={selectedHotspot && buildSelection(selectedHotspot, fix, now, t)}
        camera={camera}
        onEvent={handleMapEvent}
      />
      <Column gap="sm" style={[styles.overlay, { top: 0, paddingTop }]} onLayout={onTopLayout}>
        {!selectedHotspot && (
          <MapFilterBar
            options={options}
            onChange={(changes) => updateView({ options: { ...options, ...changes } })}
          />
        )}
        <MapStatus
          status={feedStatus}
          sourceWarning={getSourceWarning(sensorStatuses, options.sensor, now, t)}
          isEmpty={markers.length === 0}
        />
      </Column>
      {selectedHotspot ? (
        <HotspotSheet
          hotspot={selectedHotspot}
          shownHotspots={shownHotspots}
          sensorLabel={
            sensorStatuses.find(({ sensor }) => sensor === selectedHotspot.sensor)?.label
          }
          fix={fix}
          onLayout={onBottomLayout}
          onClose={clearSelection}
        />
      ) : (
        <>
          <ViewportButtons
            userPosition={fix}
            bottom={bottomHeight + SPACING.xl}
            onCommand={(command) => updateView({ camera: command })}
          />
          <View style={[styles.overlay, { bottom: 0, paddingBottom }]} onLayout={onBottomLayout}>
            {fetchedAt !== undefined && (
              <MapSummary
                options={options}
                markers={markers}
                trend={trend}
                utcOffsetMinutes={utcOffsetMinutes}
              />
            )}
          </View>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: SPACING.md, right: SPACING.md, pointerEvents: "box-none" },
});
