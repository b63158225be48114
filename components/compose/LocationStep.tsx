import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { PageBody } from "@/components/common/PageBody";
import { StateMessage } from "@/components/common/StateMessage";
import { useServices } from "@/context/AppContext";
import { useLiveLocation } from "@/hooks/useLiveLocation";
import { isLocationAllowed } from "@/services/location.service";

import { LocationPicker, type LocationPickerProps } from "./LocationPicker";

/** Blocks the flow until location permission is granted. */
export function LocationStep(props: LocationPickerProps) {
  const { t } = useTranslation();
  const { device, location } = useServices();
  const { permission } = useLiveLocation();
  const canPrompt = permission === "undetermined" || permission === "denied";

  useEffect(() => {
    if (canPrompt) void location.requestPermission();
  }, [canPrompt, location]);

  if (permission === null) return null;
  if (isLocationAllowed(permission)) return <LocationPicker {...props} />;

  const footer = (
    <>
      <ErrorText text={t("location.required")} isCentered />
      <Button icon="lock-closed" label={t("location.useFix")} isDisabled />
    </>
  );
  return (
    <PageBody footer={footer}>
      <StateMessage
        icon={{ material: "map-marker-off" }}
        tone="warning"
        title={t("location.deniedTitle")}
        hint={t("location.deniedHint")}
        action={{
          label: t("common.openSettings"),
          icon: "settings",
          onPress: device.lifecycle.openAppSettings,
        }}
      />
    </PageBody>
  );
}
