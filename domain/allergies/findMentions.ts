import { maskColourNotation, splitWords } from './words';

export interface TextSpan {
  start: number;
  end: number;
}

/** Returns a function that finds every whole-word occurrence of a term in `text`. */
export function createMentionFinder(text: string): (term: string[]) => TextSpan[] {
  const words = splitWords(text);
  const maskedText = maskColourNotation(text);
  const getGapBefore = (index: number) =>
    maskedText.slice(words[index - 1].end, words[index].start);

  /** Spacing is ignored, so "corn starch" equals "cornstarch", but never across a list's comma. */
  function findLastIndex(term: string[], firstIndex: number): number | null {
    if (term.every((key, offset) => words[firstIndex + offset]?.key === key)) {
      return firstIndex + term.length - 1;
    }
    const expectedKey = term.join('');
    let joinedKey = words[firstIndex].key;
    let index = firstIndex;
    while (joinedKey !== expectedKey) {
      index += 1;
      if (!expectedKey.startsWith(joinedKey) || index === words.length) return null;
      if (!/^[\s-]*$/.test(getGapBefore(index))) return null;
      joinedKey += words[index].key;
    }
    return index;
  }

  /** FDA's data inverts names: "CELLULOSE, MICROCRYSTALLINE" and "STARCH, CORN". */
  function findLastIndexOfInversion(term: string[], firstIndex: number): number | null {
    const lastIndex = firstIndex + term.length - 1;
    if (term.length < 2 || lastIndex >= words.length) return null;
    const inversion = [term[term.length - 1], ...term.slice(0, -1)];
    const isInversion =
      inversion.every((key, offset) => words[firstIndex + offset].key === key) &&
      !/^\d/.test(inversion[0]) &&
      /[,(]/.test(getGapBefore(firstIndex + 1));
    return isInversion ? lastIndex : null;
  }

  return (term) =>
    words.flatMap((word, index) => {
      const lastIndex = findLastIndex(term, index) ?? findLastIndexOfInversion(term, index);
      return lastIndex === null ? [] : [{ start: word.start, end: words[lastIndex].end }];
    });
}
