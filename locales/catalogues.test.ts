import { SPECIES } from "@/domain/speciesList";

import { RESOURCES } from ".";

function listEntries(value, key = "") {
  return typeof value === "string"
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => listEntries(child, `${key}.${name}`));
}

function getPlaceholdersByKey(locale) {
  const entries = listEntries(RESOURCES[locale].translation).filter(
    ([, text]) => text.trim() !== "",
  );
  return Object.fromEntries(
    entries.map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

test.each(["hi", "or"])(
  "the %s catalogue has the keys and placeholders of the English one",
  (locale) => {
    expect(getPlaceholdersByKey(locale)).toEqual(getPlaceholdersByKey("en"));
  },
);

test("the catalogue names every species", () => {
  expect(Object.keys(RESOURCES.en.translation.species)).toEqual(SPECIES.map(({ id }) => id));
});
