import { collapseWhitespace } from '@/domain/collapseWhitespace';

import { DYE_COLORS } from './dyes';
import { maskColorNotation } from './words';

const LIST_SEPARATOR_PATTERN = /[,;/&+]|\b(?:and|or)\b/i;
/** A remark follows a bracket, a colon or a spaced dash: "penicillin (rash)", "latex - hives". */
const REMARK_SEPARATOR_PATTERN = /[()[\]:]|\s[-–—]\s/;
/** Words that people write around a substance: their reaction, its cause and plain grammar. */
const FILLER_WORDS = `i(?:['’]m|\\sam)? allerg(?:y|ies|ic) intoleran(?:t|ce) sensitiv(?:e|ity)
  reactions? severe(?:ly)? mild bad very possibl[ey] maybe anaphyla(?:xis|ctic) rash(?:es)? hives
  itch(?:y|ing)? swelling swollen nausea vomiting diarrh?ea cough(?:ing)? headaches? dizz(?:y|iness)
  sick upset stomach throat skin pain breathing trouble causes? caused gives? gave makes? made gets?
  me my to all any(?:thing)? with in the of from containing raw drugs? medicines? medications? meds
  antibiotics? pills? tablets? shots? products? food proteins? based family`.split(/\s+/);
const FILLER_PATTERN = new RegExp(`\\b(?:${FILLER_WORDS.join('|')})\\b`, 'gi');
const STRENGTH_PATTERN = /\b\d[\d.,]*\s?(?:mg|mcg|iu)\b/gi;
const DYE_WORD_PATTERN = /\b(?:artificial |synthetic )?(?:dye|colou?r(?:ing|ant)?)s?\b/gi;
/** "Dye" names a substance alone or after a bare color, and adds nothing anywhere else. */
const DYE_NAME_PATTERN = new RegExp(`^(?:(?:${DYE_COLORS.join('|')}) )?dye$`, 'i');
const SHORT_ITEM_SOURCE = /[\s.#]*\b(?:\d{1,2}|[a-z]\d{0,2})\b\s*/.source;
/** One word heads a list of numbers or letters: "yellow 5 and 6", "vitamin A, D". */
const SHARED_HEAD_PATTERN = new RegExp(
  `\\b(${DYE_COLORS.join('|')}|vitamin)s?(?: dyes?)?((?:${SHORT_ITEM_SOURCE}(?:, and|[,/&]|and|or))+${SHORT_ITEM_SOURCE})`,
  'gi',
);

function hasLetters(text: string): boolean {
  return /[a-z]{2}/i.test(text);
}

function repeatSharedHeads(text: string): string {
  return text.replace(SHARED_HEAD_PATTERN, (_, head: string, list: string) =>
    list
      .split(LIST_SEPARATOR_PATTERN)
      .map((item) => (item.trim() ? `${head} ${item}` : ''))
      .join(', '),
  );
}

/** Splits "sulfa, penicillin" in two, and leaves "FD&C Red No. 40" and "1,4-dioxane" whole. */
export function splitAllergyList(text: string): string[] {
  const parts = repeatSharedHeads(maskColorNotation(text))
    .split(LIST_SEPARATOR_PATTERN)
    .filter(hasLetters);
  const isList = parts.length > 1 && !REMARK_SEPARATOR_PATTERN.test(text);
  return isList ? parts.map(collapseWhitespace) : [text];
}

function removeFillers(text: string): string {
  const name = collapseWhitespace(
    text
      .replace(FILLER_PATTERN, ' ')
      .replace(STRENGTH_PATTERN, ' ')
      .replace(DYE_WORD_PATTERN, 'dye'),
  );
  return DYE_NAME_PATTERN.test(name)
    ? name
    : collapseWhitespace(name.replace(DYE_WORD_PATTERN, ' '));
}

/** Returns the substances that a recorded allergy names: "Peanut allergy (severe)" gives "Peanut". */
export function getSubstanceNames(allergyName: string): string[] {
  const names = allergyName
    .split(REMARK_SEPARATOR_PATTERN)
    .flatMap(splitAllergyList)
    .map(removeFillers)
    .filter((name) => hasLetters(name) || /[a-z]\W?\d/i.test(name));
  return names.length > 0 ? names : [allergyName];
}
