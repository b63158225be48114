import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices } from "@/context/AppContext";
import { LANGUAGE_CHOICES, type Settings } from "@/domain/settings";
import { useToast } from "@/hooks/useToast";
import { LANGUAGE_NAMES } from "@/locales";

/** The props of the language sheet, which Sign-in and Settings share. */
export function useLanguageChoice() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { showError } = useToast();
  return {
    title: t("settings.language"),
    choices: LANGUAGE_CHOICES.map((value) => ({
      value,
      label: value === "system" ? t("settings.phoneLanguage") : LANGUAGE_NAMES[value],
    })),
    selection: useStore(settings.store).language,
    onSelect: (language: Settings["language"]) =>
      settings.updateSettings({ language }).catch(showError),
  };
}
