import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ReportType } from "@/api/types";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Layout";
import { PageBody } from "@/components/common/PageBody";
import { SettingsNotice } from "@/components/common/SettingsNotice";
import { useServices } from "@/context/AppContext";
import type { Position } from "@/domain/geodesy";
import {
  createFixLocation,
  FIX_TIMEOUT_SECONDS,
  type LocationFix,
  moveLocation,
  type ReportLocation,
} from "@/domain/location";
import { useCountdown } from "@/hooks/useCountdown";
import { useLiveLocation } from "@/hooks/useLiveLocation";

import { AccuracyCard } from "./AccuracyCard";
import { LocationMapCard } from "./LocationMapCard";

export interface LocationPickerProps {
  type: ReportType;
  /** The draft's location, which stays until the user asks for the phone's position. */
  savedLocation: ReportLocation | undefined;
  onConfirm(location: ReportLocation): void;
}

export function LocationPicker({ type, savedLocation, onConfirm }: LocationPickerProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { fix, permission, isEnabled } = useLiveLocation();
  const remainingSeconds = useCountdown(FIX_TIMEOUT_SECONDS);
  const [keptLocation, setKeptLocation] = useState(savedLocation);
  // Keeps the fix from the time of the move, in case the live one is lost afterwards.
  const [movedPin, setMovedPin] = useState<{ position: Position; fix: LocationFix | null }>();

  const hasTimedOut = remainingSeconds === 0;
  const baseFix = fix ?? movedPin?.fix ?? null;
  const baseLocation = keptLocation ?? (baseFix && createFixLocation(baseFix));
  const location = movedPin ? moveLocation(baseLocation, movedPin.position) : baseLocation;
  const isUsable =
    location !== null && (!location.lowAccuracy || hasTimedOut || keptLocation !== undefined);

  function resetToFix(): void {
    setKeptLocation(undefined);
    setMovedPin(undefined);
  }

  const footer = (
    <>
      {!isUsable && (
        <AppText variant="captionBold" color="textSecondary" isCentered>
          {hasTimedOut
            ? t("location.setPinFirst")
            : t("location.waiting", { seconds: remainingSeconds })}
        </AppText>
      )}
      <Button
        icon={isUsable ? "checkmark-circle" : "lock-closed"}
        label={t(keptLocation ? "location.keepLocation" : "location.useFix")}
        isDisabled={!isUsable}
        onPress={() => location && onConfirm(location)}
      />
    </>
  );

  return (
    <PageBody footer={footer}>
      {!isEnabled && (
        <SettingsNotice
          icon={{ material: "crosshairs-off" }}
          title={t("location.offTitle")}
          text={t("location.offText")}
          onOpenSettings={device.location.openLocationSettings}
        />
      )}
      {permission === "approximate" && (
        <SettingsNotice
          icon={{ material: "crosshairs-question" }}
          title={t("location.approximateTitle")}
          text={t("location.approximateText")}
        />
      )}
      <LocationMapCard
        type={type}
        position={location}
        fix={fix}
        followedPosition={movedPin ? null : location}
        isEditable={location !== null || hasTimedOut}
        onPinMove={(position) => setMovedPin({ position, fix: baseFix })}
        onReset={resetToFix}
      />
      <AccuracyCard fix={fix} hasTimedOut={hasTimedOut} />
      <Row style={styles.hint}>
        <Icon name="cloud-offline-outline" color="textSecondary" />
        <AppText color="textSecondary">{t("location.worksOffline")}</AppText>
      </Row>
    </PageBody>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: "center" },
});
