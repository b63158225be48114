import type { TFunction } from "i18next";

import { SPECIES } from "./speciesList";

export type Species = (typeof SPECIES)[number];

/** A report stores the English name of a listed species, or free text. */
export function findSpecies(name: string): Species | undefined {
  return SPECIES.find((species) => species.name === name);
}

export function getSpeciesLabel(name: string, t: TFunction): string {
  const species = findSpecies(name);
  return species ? t(`species.${species.id}`) : name;
}

function normalizeText(text: string): string {
  return text.normalize("NFC").toLowerCase().replace(/[-'’]/g, " ");
}

/**
 * Returns the species whose names hold every word of `query`, recent ones first.
 * `getTranslatedNames` supplies a species' name in each of the app's languages.
 */
export function searchSpecies(
  query: string,
  recentNames: string[],
  getTranslatedNames: (species: Species) => string[],
): Species[] {
  const words = normalizeText(query).split(/\s+/);
  const recentSpecies = recentNames.flatMap((name) => findSpecies(name) ?? []);
  return [...new Set([...recentSpecies, ...SPECIES])].filter((species) => {
    const names = [
      species.name,
      species.scientificName,
      species.localName,
      ...getTranslatedNames(species),
    ];
    const text = normalizeText(names.join(" "));
    return words.every((word) => text.includes(word));
  });
}
