import { getSubstanceNames } from './allergyTerms';
import { DRUG_CLASS_PATTERN, INGREDIENTS_BY_BRAND, NAMES_BY_FOOD_GROUP } from './knownNames';
import { correctSpelling } from './similarNames';
import { getNameKey } from './words';

export function suggestSpelling(allergyName: string): string | null {
  const substanceNames = getSubstanceNames(allergyName);
  return substanceNames.length === 1 ? correctSpelling(substanceNames[0]) : null;
}

/** Returns the active ingredients of a brand in `allergyName`: "Advil" gives ibuprofen. */
export function getBrandIngredients(allergyName: string): string[] {
  const wordKeys = allergyName.split(/[\s,/()]+/).map(getNameKey);
  const ingredients = Object.entries(INGREDIENTS_BY_BRAND).flatMap(([brand, names]) =>
    wordKeys.includes(getNameKey(brand)) ? names : [],
  );
  return [...new Set(ingredients)];
}

/** Returns the names that a label may use in place of a food group: "tree nuts" gives almond. */
export function getFoodGroupNames(allergyName: string): string[] {
  const substanceKeys = getSubstanceNames(allergyName).map(getNameKey);
  const foodNames = Object.entries(NAMES_BY_FOOD_GROUP).flatMap(([group, names]) =>
    substanceKeys.includes(getNameKey(group)) ? names : [],
  );
  return [...new Set(foodNames)];
}

export function isDrugClass(allergyName: string): boolean {
  return DRUG_CLASS_PATTERN.test(allergyName);
}
