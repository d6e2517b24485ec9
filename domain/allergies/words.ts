export interface TextSpan {
  start: number;
  end: number;
}

/** A word of a label or an allergy, with its position in the original text. */
export interface Word extends TextSpan {
  /** Without case, accents or plural ending. */
  key: string;
}

/** The word keys of one name. */
export type Term = string[];

const WORD_PATTERN =
  /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F\u0300-\u036F\uFB00-\uFB04]+|\d+/g;
/** Color additives are written "FD&C Red No. 40", "Red #40" and "red 40". */
const COLOR_NOTATION_PATTERN =
  /\bf?\.?\s?d\.?\s?(?:&|and)\s?c\b|\b(?:no|number)s?(?=\.?\s?#?\s?\d)/gi;
const ABBREVIATIONS = new Map([
  ['hbr', 'hydrobromide'],
  ['hcl', 'hydrochloride'],
  ['vit', 'vitamin'],
]);

export function maskColorNotation(text: string): string {
  return text.replace(COLOR_NOTATION_PATTERN, (notation) => ' '.repeat(notation.length));
}

/** Both sides of a comparison get the same key, so it need not be a real singular. */
function toKey(word: string): string {
  const key = word
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace('sulph', 'sulf');
  if (key.length <= 3) return ABBREVIATIONS.get(key) ?? key;
  if (key.endsWith('ies')) return `${key.slice(0, -3)}y`;
  if (/(?:sh|ch|x|o|ss)es$/.test(key)) return key.slice(0, -2);
  return /[^su]s$/.test(key) ? key.slice(0, -1) : key;
}

export function splitWords(text: string): Word[] {
  return Array.from(maskColorNotation(text).matchAll(WORD_PATTERN), (match) => ({
    key: toKey(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function getWordKeys(text: string): Term {
  return splitWords(text).map(({ key }) => key);
}

/** Equal for two spellings of one name, such as "Corn Starch" and "cornstarch". */
export function getNameKey(text: string): string {
  return getWordKeys(text).join('');
}
