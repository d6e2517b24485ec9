import { getSubstanceNames } from './allergyTerms';
import { classifyMention, type Presence } from './classifyMention';
import { createMentionFinder } from './findMentions';
import { correctSpelling, getNameParts, isSimilarWord } from './similarNames';
import { getSynonyms } from './synonyms';
import { getNameKey, getWordKeys, splitWords, type Term, type TextSpan } from './words';

/** What to look for on a label. */
interface Substance {
  /** The recorded name and its synonyms. */
  terms: Term[];
  /** Parts of the recorded name and its corrected spelling, with their synonyms. */
  similarTerms: Term[];
  /** The recorded words, to compare with compounds and other spellings. */
  wordKeys: string[];
}

export interface Mention extends TextSpan {
  /** `similar` means that the label lists a name that is close to the recorded one. */
  basis: Exclude<Presence, 'absent'> | 'similar';
}

interface Occurrence extends TextSpan {
  isExact: boolean;
}

function toTerms(names: string[]): Term[] {
  return [...new Set(names.flatMap(getSynonyms))]
    .map(getWordKeys)
    .filter((keys) => keys.length > 0);
}

export function getSubstances(allergyName: string): Substance[] {
  const names = getSubstanceNames(allergyName);
  return names.map((name) => {
    const parts = getNameParts(name);
    return {
      terms: toTerms(names.length === 1 ? [name, allergyName] : [name]),
      similarTerms: toTerms([...parts, ...parts.flatMap((part) => correctSpelling(part) ?? [])]),
      wordKeys: parts.filter((part) => !part.includes(' ')).map(getNameKey),
    };
  });
}

/** "Natural rubber latex" has two names of one substance, and a denial covers both. */
function mergeAdjacent(text: string, occurrences: Occurrence[]): Occurrence[] {
  const merged: Occurrence[] = [];
  for (const occurrence of [...occurrences].sort((first, second) => first.start - second.start)) {
    const previous = merged[merged.length - 1];
    if (previous && /^ ?$/.test(text.slice(previous.end, occurrence.start))) {
      previous.end = Math.max(previous.end, occurrence.end);
      previous.isExact ||= occurrence.isExact;
    } else {
      merged.push(occurrence);
    }
  }
  return merged;
}

/** Returns a function that finds, in order, each mention in `text` that is not an absence claim. */
export function createSubstanceFinder(text: string): (substance: Substance) => Mention[] {
  const words = splitWords(text);
  const findMentions = createMentionFinder(text, words);
  return ({ terms, similarTerms, wordKeys }) => {
    const similarSpans = [
      ...similarTerms.flatMap(findMentions),
      ...words.filter((word) => wordKeys.some((key) => isSimilarWord(key, word.key))),
    ];
    const occurrences = mergeAdjacent(text, [
      ...terms.flatMap(findMentions).map(({ start, end }) => ({ start, end, isExact: true })),
      ...similarSpans.map(({ start, end }) => ({ start, end, isExact: false })),
    ]);
    return occurrences.flatMap(({ isExact, ...span }): Mention[] => {
      const presence = classifyMention(text, span);
      if (presence === 'absent') return [];
      return [{ ...span, basis: presence === 'listed' && !isExact ? 'similar' : presence }];
    });
  };
}
