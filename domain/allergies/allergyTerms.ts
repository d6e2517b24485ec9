import { getSynonyms } from './synonyms';
import { getWordKeys, maskColourNotation } from './words';

const LIST_SEPARATOR_PATTERN = /[,;/&+]|\b(?:and|or)\b/i;
/** A remark follows a bracket, a colon or a spaced dash: "penicillin (rash)", "latex - hives". */
const REMARK_SEPARATOR_PATTERN = /[()[\]:]|\s[-–—]\s/;
/** Words that people write around a substance, and that a label does not. */
const FILLER_PATTERN =
  /\b(?:i(?:['’]m| am)|allerg(?:y|ies|ic)|intoleran(?:t|ce)|sensitiv(?:e|ity)|reactions?|severe(?:ly)?|mild|very|to|all|any(?:thing)?|with|drugs?|medicines?|medications?|meds|antibiotics?|products?|food|dyes?|colou?ring|based|family)\b/gi;

function hasLetters(text: string): boolean {
  return /[a-z]{2}/i.test(text);
}

/** Splits "sulfa, penicillin" in two, and leaves "FD&C Red No. 40" and "1,4-dioxane" whole. */
export function splitAllergyList(text: string): string[] {
  const parts = maskColourNotation(text).split(LIST_SEPARATOR_PATTERN);
  const isList = parts.filter(hasLetters).length > 1 && !REMARK_SEPARATOR_PATTERN.test(text);
  return isList ? parts.filter(hasLetters).map((part) => part.replace(/\s+/g, ' ').trim()) : [text];
}

/** Returns the substances that a recorded allergy names: "Peanut allergy (severe)" gives "Peanut". */
export function getSubstanceNames(allergyName: string): string[] {
  return allergyName
    .split(REMARK_SEPARATOR_PATTERN)
    .flatMap(splitAllergyList)
    .map((part) => part.replace(FILLER_PATTERN, ' ').replace(/\s+/g, ' ').trim())
    .filter((part) => /[a-z]/i.test(part));
}

/** Returns, for each substance in `allergyName`, the word keys of each of its names. */
export function getSearchTerms(allergyName: string): string[][][] {
  const substanceNames = getSubstanceNames(allergyName);
  return (substanceNames.length > 0 ? substanceNames : [allergyName]).map((name) =>
    getSynonyms(name)
      .map(getWordKeys)
      .filter((keys) => keys.length > 0),
  );
}
