import { groupBy } from '@/domain/groupBy';
import type { LabelSummary } from '@/domain/label';

import { getSearchTerms } from './allergyTerms';
import { classifyMention, type Presence } from './classifyMention';
import { createMentionFinder, type TextSpan } from './findMentions';

export interface AllergyMatch {
  allergyName: string;
  /** `name` means that only the product's or the item's name has the word. */
  basis: Exclude<Presence, 'absent'> | 'name';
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

const QUOTE_MARGIN = 90;
const BASES_BY_STRENGTH: AllergyMatch['basis'][] = [
  'listed',
  'name',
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
function getExcerpt(text: string, span: TextSpan): string {
  const before = text.slice(0, span.start);
  const after = text.slice(span.end);
  return [
    before.length > QUOTE_MARGIN ? before.slice(-QUOTE_MARGIN).replace(/^\S*\s?/, '…') : before,
    text.slice(span.start, span.end),
    after.length > QUOTE_MARGIN ? after.slice(0, QUOTE_MARGIN).replace(/\s\S*$|$/, '…') : after,
  ].join('');
}

function createMatch(allergyName: string, passage: Passage, span: TextSpan): AllergyMatch[] {
  const { kind, text, ingredient } = passage;
  const presence = classifyMention(text, span);
  if (presence === 'absent') return [];
  if (kind === 'ingredient') {
    const name = ingredient ? `${ingredient} (${text})` : text;
    return [{ allergyName, basis: presence, ingredient: name, quote: null }];
  }
  return [
    {
      allergyName,
      basis: kind === 'name' ? 'name' : presence,
      ingredient: text.slice(span.start, span.end),
      quote: getExcerpt(text, span),
    },
  ];
}

/** Keeps every matching ingredient, or else the one strongest mention in other text. */
function selectClearestMatches(matches: AllergyMatch[]): AllergyMatch[] {
  const ingredientMatches = matches.filter(
    ({ quote, basis }) => quote === null && basis === 'listed',
  );
  if (ingredientMatches.length > 0) {
    // "Soy Lecithin (soya)" repeats "Soy Lecithin" by its synonym.
    const getBaseName = ({ ingredient }: AllergyMatch) => ingredient.split(' (')[0].toLowerCase();
    return [...groupBy(ingredientMatches, getBaseName).values()].map(([firstMatch]) => firstMatch);
  }
  const strongestMatch = BASES_BY_STRENGTH.map((basis) =>
    matches.find((match) => match.basis === basis),
  ).find(Boolean);
  return strongestMatch ? [strongestMatch] : [];
}

/** Compares names only. It infers no drug class, so penicillin does not match amoxicillin. */
export function checkAllergies(allergyNames: string[], subject: Subject): AllergyFinding {
  if (allergyNames.length === 0) return { status: 'noAllergies' };

  const searches = getPassages(subject).map((passage) => ({
    passage,
    findMentions: createMentionFinder(passage.text),
  }));
  const findMatches = (allergyName: string, terms: string[][]) =>
    searches.flatMap(({ passage, findMentions }) =>
      terms.flatMap(findMentions).flatMap((span) => createMatch(allergyName, passage, span)),
    );
  const matches = allergyNames.flatMap((allergyName) =>
    getSearchTerms(allergyName).flatMap((terms) =>
      selectClearestMatches(findMatches(allergyName, terms)),
    ),
  );

  if (matches.length > 0) return { status: 'match', matches };
  if (!subject.label) return { status: 'notChecked', reason: 'noLabel' };
  if (!subject.label.hasInactiveIngredientData)
    return { status: 'notChecked', reason: 'noIngredientData' };
  return { status: 'noMatch' };
}
