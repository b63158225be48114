import { useTranslation } from "react-i18next";

import { useServices } from "@/context/AppContext";

import type { IconName } from "./Icon";
import { Notice } from "./Notice";

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** Defaults to the app's page in the system settings. */
  onOpenSettings?(): void;
}

/** A problem that only the system settings can fix. */
export function SettingsNotice({ onOpenSettings, ...props }: Props) {
  const { t } = useTranslation();
  const { lifecycle } = useServices().device;
  const onPress = onOpenSettings ?? lifecycle.openAppSettings;
  return (
    <Notice
      {...props}
      tone="warning"
      buttons={[{ label: t("common.openSettings"), variant: "secondary", onPress }]}
    />
  );
}
