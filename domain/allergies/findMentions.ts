import { findDyeMentions } from './dyes';
import { maskColorNotation, splitWords, type Term, type TextSpan } from './words';

/** Spaces, hyphens of every kind, and the invisible characters that mark a line break. */
const JOINING_GAP_PATTERN = /^[\s\u00AD\u200B\u2010-\u2013-]*$/;
/** A shorter key is too easily formed by unrelated words: "ASA" by "as a". */
const MIN_JOINED_LENGTH = 4;

/** Returns a function that finds every whole-word occurrence of a term in `text`. */
export function createMentionFinder(
  text: string,
  words = splitWords(text),
): (term: Term) => TextSpan[] {
  const maskedText = maskColorNotation(text);
  const getGapBefore = (index: number) =>
    maskedText.slice(words[index - 1].end, words[index].start);

  /** Spacing is ignored, so "corn starch" equals "cornstarch", but never across a list's comma. */
  function findLastIndex(term: Term, firstIndex: number): number | null {
    if (term.every((key, offset) => words[firstIndex + offset]?.key === key)) {
      return firstIndex + term.length - 1;
    }
    const expectedKey = term.join('');
    if (expectedKey.length < MIN_JOINED_LENGTH) return null;
    let joinedKey = words[firstIndex].key;
    let index = firstIndex;
    while (joinedKey !== expectedKey) {
      index += 1;
      if (!expectedKey.startsWith(joinedKey) || index === words.length) return null;
      const joinsNumbers = /\d$/.test(joinedKey) && /^\d/.test(words[index].key);
      if (joinsNumbers || !JOINING_GAP_PATTERN.test(getGapBefore(index))) return null;
      joinedKey += words[index].key;
    }
    return index;
  }

  /** FDA's data inverts names: "CELLULOSE, MICROCRYSTALLINE" and "STARCH, CORN". */
  function findLastIndexOfInversion(term: Term, firstIndex: number): number | null {
    const lastIndex = firstIndex + term.length - 1;
    if (term.length < 2 || lastIndex >= words.length) return null;
    const inversion = [term[term.length - 1], ...term.slice(0, -1)];
    const isInversion =
      inversion.every((key, offset) => words[firstIndex + offset].key === key) &&
      !/^\d/.test(inversion[0]) &&
      /[,(]/.test(getGapBefore(firstIndex + 1));
    return isInversion ? lastIndex : null;
  }

  return (term) => [
    ...findDyeMentions(text, term),
    ...words.flatMap((word, index) => {
      const lastIndex = findLastIndex(term, index) ?? findLastIndexOfInversion(term, index);
      return lastIndex === null ? [] : [{ start: word.start, end: words[lastIndex].end }];
    }),
  ];
}
