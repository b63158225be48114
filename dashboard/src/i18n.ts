import { createInstance } from "i18next";

import en from "@/locales/en.json";

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en } },
  lng: "en",
  initAsync: false,
  // React escapes text.
  interpolation: { escapeValue: false },
});

/** The app's English labels. The dashboard is English only, so its own wording stays inline. */
export const t = i18n.t;
