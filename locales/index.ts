import en from "./en.json";
import hi from "./hi.json";
import or from "./or.json";

export const RESOURCES = {
  en: { translation: en },
  hi: { translation: hi },
  or: { translation: or },
};

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES = { en: "English", hi: "हिन्दी", or: "ଓଡ଼ିଆ" };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
