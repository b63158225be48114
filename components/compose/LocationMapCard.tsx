import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ReportType } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Column, Row } from "@/components/common/Layout";
import { OfflineMap } from "@/components/map/OfflineMap";
import { useColors } from "@/context/ThemeContext";
import { getBounds, getDistanceM, type Position } from "@/domain/geodesy";
import type { LocationFix } from "@/domain/location";
import { useBoundaries } from "@/hooks/useBoundaries";
import { RADIUS, SHADOWS, SPACING } from "@/theme";
import { formatLatitude, formatLongitude } from "@/utils/formatNumber";

const ZOOM = 16;
// GPS jitter must not move the map while the user pans it.
const RECENTER_DISTANCE_M = 100;
const MAP_HEIGHT_RATIO = 0.34;

interface Props {
  type: ReportType;
  position: Position | null;
  fix: LocationFix | null;
  /** The position to keep in view. Null once the user has moved the pin. */
  followedPosition: Position | null;
  isEditable: boolean;
  onPinMove(position: Position): void;
  onReset(): void;
}

function createCamera({ lat, lng }: Position) {
  return { kind: "center", position: { lat, lng }, zoom: ZOOM } as const;
}

export function LocationMapCard(props: Props) {
  const { type, position, fix, followedPosition, isEditable, onPinMove, onReset } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const boundaries = useBoundaries();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const [camera, setCamera] = useState<ReturnType<typeof createCamera>>();
  if (
    followedPosition &&
    (!camera || getDistanceM(camera.position, followedPosition) > RECENTER_DISTANCE_M)
  ) {
    setCamera(createCamera(followedPosition));
  }

  // Without a fix, the user looks for the place within their own division.
  const divisionCamera = useMemo(() => {
    const coordinates = boundaries?.division?.coordinates.flat(2);
    const positions = coordinates?.map(([lng = 0, lat = 0]) => ({ lat, lng }));
    return positions && ({ kind: "fitBounds", bounds: getBounds(positions) } as const);
  }, [boundaries]);

  function handleReset(): void {
    setCamera(undefined);
    onReset();
  }

  const coordinates = [
    { label: t("location.latitude"), value: position && formatLatitude(position.lat) },
    { label: t("location.longitude"), value: position && formatLongitude(position.lng) },
  ];

  return (
    <Card isFlush>
      <View style={{ height: mapHeight }}>
        <OfflineMap
          boundaries={boundaries}
          camera={camera ?? divisionCamera}
          userPosition={fix}
          topInset={SPACING.xxl}
          pin={{ reportType: type, position, isEditable }}
          onEvent={(event) => event.type === "pinMoved" && onPinMove(event.position)}
        />
        {isEditable && (
          <Row gap="xs" style={[styles.hint, { backgroundColor: colors.cardBackground }]}>
            <Icon name="move" size={16} />
            <AppText variant="smallBold">
              {t(position ? "location.dragHint" : "location.tapHint")}
            </AppText>
          </Row>
        )}
        {fix && (
          <IconButton
            isFloating
            icon={{ material: "crosshairs-gps" }}
            color="brand"
            label={t("location.useMyPosition")}
            style={styles.resetButton}
            onPress={handleReset}
          />
        )}
      </View>
      <Row wraps style={styles.coordinates}>
        {coordinates.map(({ label, value }) => (
          <Column key={label} accessible style={styles.coordinate}>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="subtitle" isLatin>
              {value ?? "–"}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    top: SPACING.compact,
    left: SPACING.compact,
    maxWidth: "90%",
    paddingHorizontal: SPACING.compact,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
    ...SHADOWS.floating,
  },
  resetButton: { position: "absolute", right: SPACING.compact, bottom: SPACING.xl },
  coordinates: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.compact },
  coordinate: { flexGrow: 1, minWidth: "45%" },
});
