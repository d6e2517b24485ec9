import { createMentionFinder } from '@/domain/allergies/findMentions';
import { getSynonyms } from '@/domain/allergies/synonyms';
import { getNameKey, getWordKeys } from '@/domain/allergies/words';
import { groupBy } from '@/domain/groupBy';
import type { LabelSummary } from '@/domain/label';

interface ComparedItem {
  name: string;
  label: LabelSummary | null;
}

/** The active ingredients that an item shares with the same other items. */
export interface RepeatedIngredients {
  ingredients: string[];
  otherNames: string[];
}

/** Labels write one substance with and without its salt or form: "Metformin HCl", "Ginger root". */
const FORM_WORDS = `acetate anhydrous bark besylate bisulfate bitartrate bromide calcium carbonate
  chloride citrate (?:di|tri|mono)hydrate (?:di)?propionate extract fumarate furoate gluconate hbr hcl
  hyclate (?:di)?hydro(?:bromide|chloride) leaf magnesium maleate medoxomil mesylate oxalate pamoate
  phosphate polistirex potassium powder rhizome root sodium succinate sulfate tartrate usp zinc`.split(
  /\s+/,
);
const FORM_SUFFIX_PATTERN = new RegExp(`(?<!^sodium)(?:,?\\s(?:${FORM_WORDS.join('|')}))+$`, 'i');
const FORM_PREFIX_PATTERN = /^(?:organic |micronized |L-)+/i;

function getBaseName(activeName: string): string {
  const name = activeName
    .replace(/\s?\(.*/, '')
    .replace(FORM_PREFIX_PATTERN, '')
    .replace(FORM_SUFFIX_PATTERN, '');
  return name.replace(/^ferrous$/i, 'Iron').replace(/^(vitamin [dk])\d$/i, '$1');
}

/** Equal for every name of one substance. */
function getSubstanceKey(name: string): string {
  const [, mainName = name] = getSynonyms(name);
  return getNameKey(getBaseName(mainName));
}

function getActiveNames({ label }: ComparedItem): string[] {
  return (label?.activeIngredients ?? []).map(({ name }) => getBaseName(name)).filter(getNameKey);
}

/** An item with no label can be compared only by the name that the user gave it. */
function createIngredientTest(item: ComparedItem): (ingredient: string) => boolean {
  if (!item.label) {
    const findMentions = createMentionFinder(item.name);
    return (ingredient) =>
      getSynonyms(ingredient).some((name) => findMentions(getWordKeys(name)).length > 0);
  }
  const keys = new Set(getActiveNames(item).map(getSubstanceKey));
  return (ingredient) => keys.has(getSubstanceKey(ingredient));
}

/** Returns, for each of `items`, the active ingredients that others of them also list. */
export function findRepeatedIngredients(items: ComparedItem[]): RepeatedIngredients[][] {
  const ingredientTests = items.map(createIngredientTest);
  const namesByKey = groupBy(items.flatMap(getActiveNames), getSubstanceKey);
  const repeats = Array.from(namesByKey.values(), ([ingredient]) => ({
    ingredient,
    indexes: ingredientTests.flatMap((test, index) => (test(ingredient) ? [index] : [])),
  })).filter(({ indexes }) => indexes.length > 1);
  const groups = [...groupBy(repeats, ({ indexes }) => indexes.join()).values()];

  return items.map((_, index) =>
    groups
      .filter(([{ indexes }]) => indexes.includes(index))
      .map((group) => ({
        ingredients: group.map(({ ingredient }) => ingredient),
        otherNames: group[0].indexes
          .filter((other) => other !== index)
          .map((other) => items[other].name),
      })),
  );
}
