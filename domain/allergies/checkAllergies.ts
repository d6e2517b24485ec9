import { groupBy } from '@/domain/groupBy';
import type { LabelSummary } from '@/domain/label';

import { createSubstanceFinder, getSubstances, type Mention } from './substances';
import type { TextSpan } from './words';

export interface AllergyMatch {
  allergyName: string;
  /** `name` means that only the product's or the item's name has the word. */
  basis: Mention['basis'] | 'name';
  /** The label's own words for the substance. */
  ingredient: string;
  /** The label text around the match, when that is more than an ingredient's name. */
  quote: string | null;
}

export type AllergyFinding =
  | { status: 'match'; matches: AllergyMatch[] }
  | { status: 'noMatch' }
  | { status: 'noAllergies' }
  | { status: 'notChecked'; reason: 'noLabel' | 'noIngredientData' };

interface Subject {
  label: LabelSummary | null;
  /** The name that the user gave the item, if it is in the Cabinet. */
  itemName?: string;
}

interface Passage {
  kind: 'ingredient' | 'statement' | 'name';
  text: string;
  /** The ingredient that `text` is another name for. */
  ingredient?: string;
}

const QUOTE_MARGIN = 60;
const BASES_BY_STRENGTH: AllergyMatch['basis'][] = [
  'listed',
  'name',
  'similar',
  'mayContain',
  'sharedFacility',
];

function getPassages({ label, itemName }: Subject): Passage[] {
  const names = [itemName, label?.productName, label?.genericName];
  return [
    ...(label?.ingredients ?? []).map((text): Passage => ({ kind: 'ingredient', text })),
    ...(label?.ingredientSynonyms ?? []).flatMap(({ ingredient, synonyms }) =>
      synonyms.map((text): Passage => ({ kind: 'ingredient', text, ingredient })),
    ),
    ...(label?.ingredientStatements ?? []).map((text): Passage => ({ kind: 'statement', text })),
    ...names.flatMap((text): Passage[] => (text ? [{ kind: 'name', text }] : [])),
  ];
}

/** Cuts a long statement to whole words around `span`. */
function quoteContext(text: string, span: TextSpan): string {
  const before = text.slice(0, span.start);
  const after = text.slice(span.end);
  return [
    before.length > QUOTE_MARGIN ? before.slice(-QUOTE_MARGIN).replace(/^\S*\s?/, '…') : before,
    text.slice(span.start, span.end),
    after.length > QUOTE_MARGIN ? after.slice(0, QUOTE_MARGIN).replace(/\s\S*$|$/, '…') : after,
  ].join('');
}

function createMatch(allergyName: string, passage: Passage, mention: Mention): AllergyMatch {
  const { kind, text, ingredient } = passage;
  const { basis, start, end } = mention;
  if (kind === 'ingredient') {
    const name = ingredient ? `${ingredient} (${text})` : text;
    return { allergyName, basis, ingredient: name, quote: null };
  }
  return {
    allergyName,
    basis: kind === 'name' && basis === 'listed' ? 'name' : basis,
    ingredient: text.slice(start, end),
    quote: quoteContext(text, mention),
  };
}

/** Of the strongest basis, keeps every ingredient, or else the first mention in other text. */
function selectStrongestMatches(matches: AllergyMatch[]): AllergyMatch[] {
  const matchesByBasis = groupBy(matches, ({ basis }) => basis);
  const strongestMatches =
    BASES_BY_STRENGTH.map((basis) => matchesByBasis.get(basis)).find(Boolean) ?? [];
  const ingredientMatches = strongestMatches.filter(({ quote }) => quote === null);
  if (ingredientMatches.length === 0) return strongestMatches.slice(0, 1);
  // "Soy Lecithin (soya)" repeats "Soy Lecithin" by its synonym.
  const getBaseName = ({ ingredient }: AllergyMatch) => ingredient.split(' (')[0].toLowerCase();
  return [...groupBy(ingredientMatches, getBaseName).values()].map(([firstMatch]) => firstMatch);
}

/** Compares names only. It infers no drug class, so penicillin does not match amoxicillin. */
export function checkAllergies(allergyNames: string[], subject: Subject): AllergyFinding {
  if (allergyNames.length === 0) return { status: 'noAllergies' };

  const searches = getPassages(subject).map((passage) => ({
    passage,
    findSubstance: createSubstanceFinder(passage.text),
  }));
  const matches = allergyNames.flatMap((allergyName) =>
    getSubstances(allergyName).flatMap((substance) =>
      selectStrongestMatches(
        searches.flatMap(({ passage, findSubstance }) =>
          findSubstance(substance).map((mention) => createMatch(allergyName, passage, mention)),
        ),
      ),
    ),
  );

  if (matches.length > 0) return { status: 'match', matches };
  if (!subject.label) return { status: 'notChecked', reason: 'noLabel' };
  if (!subject.label.hasInactiveIngredientData)
    return { status: 'notChecked', reason: 'noIngredientData' };
  return { status: 'noMatch' };
}
