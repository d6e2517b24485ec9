import { closest, distance } from 'fastest-levenshtein';

import { DYE_COLORS } from './dyes';
import { KNOWN_NAMES_BY_KEY } from './knownNames';
import { getNameKey, getWordKeys } from './words';

const MIN_PART_LENGTH = 3;
const MIN_STEM_LENGTH = 5;
/** A shorter word is one edit from too many words of a label: "latex" and "later". */
const MIN_LABEL_COMPARISON_LENGTH = 6;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MAX_LENGTH_DIFFERENCE = 3;

const SALT_AND_FORM_WORDS = `acetate acid alcohol aluminum anhydrous besylate bisulfate black
  blocker butter calcium carbonate chloride citrate complex contrast cream dioxide disodium dye
  extract flavor flour fruit fumarate glycol gum hydrobromide hydrochloride hydroxide inhibitor
  juice lake leaf magnesium maleate mesylate monohydrate monosodium natural oil oral organic oxide
  phosphate potassium powder root salt seed sodium starch sting succinate sugar sulfate tartrate
  tree vitamin water wax white whole`;
const COMMON_WORDS = `after also and are but can day for had has have high like most not only
  other since some such take than that this too type use was when year`;
/** Words that say nothing of a substance by themselves. */
const GENERIC_KEYS = new Set(
  [...DYE_COLORS, SALT_AND_FORM_WORDS, COMMON_WORDS].flatMap(getWordKeys),
);

/** What turns a short name into a compound that contains it: "eggshell", "buttermilk", "walnut". */
const COMPOUND_PART_PATTERN =
  /^(?:bean|butter|chest|coco|cod|fat|flour|hazel|meal|milk|oil|pea|seed|shell|starch|wal|white|yolk)$/;
/** Ingredients whose name contains that of an unrelated substance. */
const UNRELATED_COMPOUND_PATTERN =
  /sulfat|gelatinized|buckwheat|galactose|pineapple|peppermint|shellfish/;

function isDistinctiveWord(word: string): boolean {
  const key = getNameKey(word);
  return key.length >= MIN_PART_LENGTH && !GENERIC_KEYS.has(key);
}

/** Returns the shorter names inside `name`: "codeine phosphate" gives "codeine". */
export function getNameParts(name: string): string[] {
  const tokens = name.split(' ');
  const phrases = tokens.flatMap((_, start) =>
    tokens.slice(start + 1).map((_token, offset) => ({
      isLeading: start === 0,
      text: tokens.slice(start, start + offset + 2).join(' '),
    })),
  );
  const isKnown = (text: string) => KNOWN_NAMES_BY_KEY.has(getNameKey(text));
  return [
    ...phrases
      .filter(({ isLeading, text }) => isKnown(text) || (isLeading && !isKnown(name)))
      .map(({ text }) => text),
    ...name.split(/[\s\d'’.#-]+/).filter(isDistinctiveWord),
  ];
}

/** Removes the differences that do not change how a name sounds. */
function toPhoneticKey(key: string): string {
  return key
    .replace(/ph/g, 'f')
    .replace(/y/g, 'i')
    .replace(/ie/g, 'ei')
    .replace(/c(?=[ei])/g, 's')
    .replace(/(.)\1/g, '$1');
}

/** Two names that are both spelled correctly, such as lactose and lactase, are different. */
function isMisspelling(key: string, otherKey: string): boolean {
  if (Math.abs(key.length - otherKey.length) > MAX_LENGTH_DIFFERENCE) return false;
  if (/\d/.test(key) || (KNOWN_NAMES_BY_KEY.has(key) && KNOWN_NAMES_BY_KEY.has(otherKey)))
    return false;
  const length = Math.max(key.length, otherKey.length);
  const maxEditCount = [MIN_LENGTH_FOR_ONE_EDIT, MIN_LENGTH_FOR_TWO_EDITS].filter(
    (minLength) => length >= minLength,
  ).length;
  const [first, second] = [key, otherKey].map(toPhoneticKey);
  return first[0] === second[0] && distance(first, second) <= maxEditCount;
}

function isCompound(key: string, labelKey: string): boolean {
  if (!labelKey.startsWith(key) && !labelKey.endsWith(key)) return false;
  if (UNRELATED_COMPOUND_PATTERN.test(labelKey) && !UNRELATED_COMPOUND_PATTERN.test(key))
    return false;
  return key.length >= MIN_STEM_LENGTH || COMPOUND_PART_PATTERN.test(labelKey.replace(key, ''));
}

/** True for "paraben" and "methylparaben", and for "metforman" and "metformin". */
export function isSimilarWord(key: string, labelKey: string): boolean {
  const isComparable = Math.max(key.length, labelKey.length) >= MIN_LABEL_COMPARISON_LENGTH;
  return isCompound(key, labelKey) || (isComparable && isMisspelling(key, labelKey));
}

/** Returns the common substance that `name` is probably a misspelling of. */
export function correctSpelling(name: string): string | null {
  const key = getNameKey(name);
  if (KNOWN_NAMES_BY_KEY.has(key)) return null;
  const knownKeys = [...KNOWN_NAMES_BY_KEY.keys()].filter((known) => isMisspelling(key, known));
  return KNOWN_NAMES_BY_KEY.get(closest(key, knownKeys)) ?? null;
}
