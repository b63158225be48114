// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import { type Locale, localeValues } from "@/api/types";
import type { Settings } from "@/domain/settings";
import { RESOURCES } from "@/locales";

const DEFAULT_LOCALE = "en";

export function resolveLocale(choice: Settings["language"], deviceLanguageCodes: string[]): Locale {
  if (choice !== "system") return choice;
  const locales = deviceLanguageCodes.flatMap((code) =>
    localeValues.filter((value) => value === code),
  );
  return locales[0] ?? DEFAULT_LOCALE;
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
