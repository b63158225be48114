import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { Page } from "@/components/common/Page";
import { RowGroup } from "@/components/common/RowGroup";
import { SwitchRow } from "@/components/common/SwitchRow";
import { TabHeader } from "@/components/common/TabHeader";
import { TabScrollView } from "@/components/common/TabScrollView";
import { SessionNotice } from "@/components/home/SessionNotice";
import { ChoiceRow } from "@/components/settings/ChoiceRow";
import { IdentityCard } from "@/components/settings/IdentityCard";
import { SatelliteAlertsRow } from "@/components/settings/SatelliteAlertsRow";
import { SignOutRow } from "@/components/settings/SignOutRow";
import { useLanguageChoice } from "@/components/settings/useLanguageChoice";
import { useServices } from "@/context/AppContext";
import { PHOTO_ENCODINGS, PHOTO_QUALITIES } from "@/domain/photo";
import { type Settings, THEME_CHOICES } from "@/domain/settings";
import { useToast } from "@/hooks/useToast";
import { joinParts } from "@/utils/text";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { settings, departmentName } = useServices();
  const { photoQuality, isWifiOnly, theme } = useStore(settings.store);
  const languageChoice = useLanguageChoice();
  const { showError } = useToast();
  const updateSettings = (changes: Partial<Settings>) =>
    settings.updateSettings(changes).catch(showError);

  return (
    <Page>
      <TabHeader title={t("tabs.settings")} />
      <TabScrollView>
        <IdentityCard />
        <SessionNotice />
        <RowGroup label={t("settings.reporting")}>
          <ChoiceRow
            icon="camera"
            title={t("settings.photoQuality")}
            choices={PHOTO_QUALITIES.map((value) => ({
              value,
              label: t(`settings.quality.${value}`),
              description: t(`settings.qualityHint.${value}`, {
                pixels: PHOTO_ENCODINGS[value].maxLongSide,
              }),
            }))}
            selection={photoQuality}
            onSelect={(value) => updateSettings({ photoQuality: value })}
          />
          <SwitchRow
            icon="wifi"
            label={t("settings.wifiOnly")}
            description={t("settings.wifiOnlyHint")}
            isOn={isWifiOnly}
            onChange={(value) => updateSettings({ isWifiOnly: value })}
          />
          <SatelliteAlertsRow />
        </RowGroup>
        <RowGroup label={t("settings.display")}>
          <ChoiceRow icon="language" {...languageChoice} />
          <ChoiceRow
            icon="contrast"
            title={t("settings.theme")}
            choices={THEME_CHOICES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            selection={theme}
            onSelect={(value) => updateSettings({ theme: value })}
          />
        </RowGroup>
        <RowGroup label={t("settings.account")}>
          <ListRow
            icon="key"
            label={t("password.title")}
            onPress={() => router.navigate("/change-password")}
          />
          <SignOutRow />
        </RowGroup>
        <AppText variant="small" color="textTertiary" isCentered>
          {joinParts(
            `${t("common.appName")} ${Constants.expoConfig?.version ?? ""}`,
            departmentName,
          )}
          {`\n${t("settings.credits")}`}
        </AppText>
      </TabScrollView>
    </Page>
  );
}
