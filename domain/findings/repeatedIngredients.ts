import { createMentionFinder } from '@/domain/allergies/findMentions';
import { getSynonyms } from '@/domain/allergies/synonyms';
import { getNameKey, getWordKeys } from '@/domain/allergies/words';
import type { LabelSummary } from '@/domain/label';

export interface Product {
  name: string;
  label: LabelSummary | null;
}

export interface RepeatedIngredient {
  ingredient: string;
  otherNames: string[];
}

/** Labels write one medicine with and without its salt: "Metformin HCl", "metformin". */
const SALT_PATTERN =
  /(?:\s+(?:acetate|anhydrous|besylate|bitartrate|calcium|citrate|(?:di|tri|mono)hydrate|fumarate|hbr|hcl|(?:di)?hydro(?:bromide|chloride)|magnesium|maleate|mesylate|phosphate|polistirex|potassium|sodium|succinate|sulfate|tartrate|usp))+$/i;

function getActiveNames({ label }: Product): string[] {
  const names = (label?.activeIngredients ?? []).map(({ name }) =>
    name.replace(/\s*\(.*/, '').replace(SALT_PATTERN, ''),
  );
  return [...new Map(names.filter(getNameKey).map((name) => [getNameKey(name), name])).values()];
}

/** An item with no label can be compared only by the name that the user gave it. */
function createIngredientTest(product: Product): (ingredient: string) => boolean {
  if (!product.label) {
    const findMentions = createMentionFinder(product.name);
    return (ingredient) =>
      getSynonyms(ingredient).some((name) => findMentions(getWordKeys(name)).length > 0);
  }
  const keys = new Set(getActiveNames(product).flatMap(getSynonyms).map(getNameKey));
  return (ingredient) => keys.has(getNameKey(ingredient));
}

/** Returns, for each of `products`, the active ingredients that another of them also lists. */
export function findRepeatedIngredients(products: Product[]): RepeatedIngredient[][] {
  const ingredients = new Map(
    products.flatMap(getActiveNames).map((name) => [getNameKey(name), name]),
  );
  const ingredientTests = products.map(createIngredientTest);
  const repeats = products.map((): RepeatedIngredient[] => []);

  for (const ingredient of ingredients.values()) {
    const indexes = ingredientTests.flatMap((hasIngredient, index) =>
      hasIngredient(ingredient) ? [index] : [],
    );
    if (indexes.length < 2) continue;
    for (const index of indexes) {
      const otherNames = indexes
        .filter((other) => other !== index)
        .map((other) => products[other].name);
      repeats[index].push({ ingredient, otherNames });
    }
  }
  return repeats;
}
