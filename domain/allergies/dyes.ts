import { maskColorNotation, type Term, type TextSpan } from './words';

export const DYE_COLORS = ['red', 'yellow', 'blue', 'green', 'orange', 'violet'];

const COLOR = `(${DYE_COLORS.join('|')})`;
const NUMBER = /\d{1,2}(?![\d%]|\.\d|\s?(?:mg|mcg)\b)/.source;
const GAP = /[\s.#-]{0,12}/.source;
/** One color can head several numbers: "Yellow No. 5 and No. 6", "Red Aluminum Lake #40". */
const COLOR_FIRST_PATTERN = new RegExp(
  `\\b${COLOR}(?:${GAP}(?:dye|aluminum|lake)s?){0,3}${GAP}(${NUMBER}(?:\\s?(?:[,&/]|,? ?and|or)${GAP}${NUMBER}){0,5})`,
  'gi',
);
const NUMBER_FIRST_PATTERN = new RegExp(`#\\s?(${NUMBER}) ${COLOR}\\b(?!${GAP}\\d)`, 'gi');

interface DyeMention extends TextSpan {
  color: string;
  numbers: string[];
}

function toDyeMention(match: RegExpExecArray, color: string, numberList: string): DyeMention {
  return {
    start: match.index,
    end: match.index + match[0].length,
    color: color.toLowerCase(),
    numbers: numberList.split(/\D+/),
  };
}

/** Finds the numbered dye that `term` names. The term "red dye" stands for every numbered red. */
export function findDyeMentions(text: string, term: Term): TextSpan[] {
  const [color, number] = term;
  if (term.length !== 2 || !DYE_COLORS.includes(color)) return [];
  const maskedText = maskColorNotation(text);
  return [
    ...Array.from(maskedText.matchAll(COLOR_FIRST_PATTERN), (match) =>
      toDyeMention(match, match[1], match[2]),
    ),
    ...Array.from(maskedText.matchAll(NUMBER_FIRST_PATTERN), (match) =>
      toDyeMention(match, match[2], match[1]),
    ),
  ].filter((dye) => dye.color === color && (number === 'dye' || dye.numbers.includes(number)));
}
