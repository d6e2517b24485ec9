import { closest, distance } from 'fastest-levenshtein';

import { getSubstanceNames } from './allergyTerms';
import { DRUG_CLASS_PATTERN, INGREDIENTS_BY_BRAND, OTHER_COMMON_NAMES } from './knownNames';
import { SYNONYM_GROUPS } from './synonyms';
import { getNameKey } from './words';

const MIN_CORRECTABLE_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const knownNamesByKey = new Map(
  [
    ...Object.entries(INGREDIENTS_BY_BRAND).flat(2),
    ...SYNONYM_GROUPS.flat(),
    ...OTHER_COMMON_NAMES,
  ].map((name) => [getNameKey(name), name]),
);

/** A misspelled allergy never matches, so the likely spelling is offered when it is typed. */
export function suggestSpelling(allergyName: string): string | null {
  const substanceNames = getSubstanceNames(allergyName);
  const key = getNameKey(substanceNames.join(' '));
  const isCorrectable =
    substanceNames.length === 1 && key.length >= MIN_CORRECTABLE_LENGTH && !/\d/.test(key);
  if (!isCorrectable || knownNamesByKey.has(key)) return null;

  const closestKey = closest(key, [...knownNamesByKey.keys()]);
  const maxEditCount = key.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return distance(key, closestKey) <= maxEditCount
    ? (knownNamesByKey.get(closestKey) ?? null)
    : null;
}

/** Returns the active ingredients of a brand in `allergyName`: "Advil" gives ibuprofen. */
export function getBrandIngredients(allergyName: string): string[] {
  const wordKeys = allergyName.split(/[\s,/()]+/).map(getNameKey);
  return Object.entries(INGREDIENTS_BY_BRAND).flatMap(([brand, ingredients]) =>
    wordKeys.includes(getNameKey(brand)) ? ingredients : [],
  );
}

export function isDrugClass(allergyName: string): boolean {
  return DRUG_CLASS_PATTERN.test(allergyName);
}
