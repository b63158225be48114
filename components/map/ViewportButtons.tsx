import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/common/IconButton";
import { Column } from "@/components/common/Layout";
import { useColors } from "@/context/ThemeContext";
import type { Position } from "@/domain/geodesy";
import { useToast } from "@/hooks/useToast";
import type { CameraCommand } from "@/map/page/protocol";
import { RADIUS, SHADOWS, SPACING } from "@/theme";

const USER_ZOOM = 11;

interface Props {
  userPosition: Position | null;
  bottom: number;
  onCommand(command: CameraCommand): void;
}

export function ViewportButtons({ userPosition, bottom, onCommand }: Props) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const backgroundColor = useColors().cardBackground;

  function centerOnUser(): void {
    if (userPosition) onCommand({ kind: "center", position: userPosition, zoom: USER_ZOOM });
    else showToast(t("map.noPosition"), "info");
  }

  return (
    <Column gap="sm" style={[styles.buttons, { bottom }]}>
      <Column style={[styles.zoomButtons, { backgroundColor }]}>
        <IconButton
          isPlain
          icon="add"
          label={t("map.zoomIn")}
          onPress={() => onCommand({ kind: "zoomIn" })}
        />
        <IconButton
          isPlain
          icon="remove"
          label={t("map.zoomOut")}
          onPress={() => onCommand({ kind: "zoomOut" })}
        />
      </Column>
      <IconButton
        isFloating
        icon={{ material: "crosshairs-gps" }}
        color="brand"
        label={t("map.myPosition")}
        onPress={centerOnUser}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: "absolute", right: SPACING.md },
  zoomButtons: { borderRadius: RADIUS.pill, ...SHADOWS.floating },
});
