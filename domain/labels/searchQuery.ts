import { collapseWhitespace } from '@/domain/collapseWhitespace';

export const MAX_QUERY_LENGTH = 200;

const MIN_NAME_LENGTH = 3;
const MIN_CODE_DIGIT_COUNT = 8;

export function normalizeQuery(text: string): string {
  return collapseWhitespace(text).slice(0, MAX_QUERY_LENGTH);
}

/** True for an NDC or a UPC, whole or partly typed. */
export function isCodeQuery(query: string): boolean {
  return /^(?:(?:ndc|upc|ean|gtin)[ :#]*)?\d[\d -]*$/i.test(query);
}

/** A shorter query is searched only when the user submits it, to save the providers' quota. */
export function canSearchWhileTyping(query: string): boolean {
  if (isCodeQuery(query)) return query.replace(/\D/g, '').length >= MIN_CODE_DIGIT_COUNT;
  return query.length >= MIN_NAME_LENGTH;
}

export function isSameQuery(first: string, second: string): boolean {
  return normalizeQuery(first).toLowerCase() === normalizeQuery(second).toLowerCase();
}
