import { createI18n, resolveLocale } from "./i18n";

test.each([
  ["system", ["bn", "or", "en"], "or"],
  ["system", ["ta"], "en"],
  ["hi", ["or"], "hi"],
])("resolves the choice %s on a phone with %j to %s", (choice, languageCodes, expected) => {
  expect(resolveLocale(choice, languageCodes)).toBe(expected);
});

test("forms plurals without Intl.PluralRules, as on Hermes", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  jest.resetModules();
  const t = require("./i18n").createI18n().getFixedT("hi");

  const labels = [0, 1, 2].map((count) => t("myReports.count", { count }));
  Intl.PluralRules = PluralRules;

  expect(labels).toEqual(["0 रिपोर्ट", "1 रिपोर्ट", "2 रिपोर्टें"]);
});

test("keeps a name that looks like a placeholder as text", () => {
  expect(createI18n().t("detail.by", { name: "<b>{{name}} $t(common.yes)" })).toBe(
    "By <b>{{name}} $t(common.yes)",
  );
});
