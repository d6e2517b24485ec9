/** A denial such as "contains no", and the text of its sentence around one mention. */
export interface Denial {
  /** True for "no", "without" and "zero", which product names use too: "No Flush Niacin". */
  isBareWord: boolean;
  beforeDenial: string;
  /** The text between the denial and the mention. */
  scope: string;
  afterMention: string;
}

const MAX_ITEM_WORD_COUNT = 4;
const LIST_SEPARATOR_PATTERN = /[,/&()]|\b(?:and|or|nor)\b/i;
/** Introduces what is denied: "any of the following allergens:", "ingredient made from a". */
const LEAD_IN_PATTERN =
  /^(?:\s+(?:any|of|the|these|following|\d+|major|common|known|food|allergens?|ingredients?|substances?|(?:made|derived) from|such as|an?)\b)*\s*[:,]?/i;
/** Begins another statement, which the denial does not reach. */
const CLAUSE_PATTERN =
  /[;:|]|\s[-–—]\s|—|[*†‡]\s*(?:[a-z]|$)|\b(?:is|are|was|has|have|it|with|in|from|uses?|using|includes?|provides?|made|only|just|instead|plus|yet|while|whereas|(?:al)?though)\b/i;
/** The words that may stand between a bare "no" and the substance. */
const QUALIFIERS_PATTERN =
  /^(?:\s+(?:added|any|artificial|synthetic|natural|detectable|known|dry|rubber|tree|cow['’]s|crustacean|sodium|F?D&C))*\s+$/i;
const INGREDIENT_HEADING_PATTERN = /\bingredients?\s*(?::|are|include)/i;
const AFFIRMATION_PATTERN = /^(?:\s[a-z]+)?\s(?:is|are)\s(?:present|used|included|added)\b/i;

function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}

function hasUnmatchedClosingBracket(text: string): boolean {
  return text.split(/[)\]]/).length > text.split(/[([]/).length;
}

/** Inside a list of ingredients, "no added color, lactose" denies only the color. */
function endsAtComma({ isBareWord, beforeDenial, scope, afterMention }: Denial): boolean {
  const isInsideList =
    INGREDIENT_HEADING_PATTERN.test(beforeDenial) || (isBareWord && /[a-z]/i.test(beforeDenial));
  return isInsideList && !/\bn?or\b/i.test(scope + afterMention);
}

/** True only when nothing but a plain list of names leads from the denial to the mention. */
export function isMentionDenied(denial: Denial): boolean {
  const { isBareWord, scope, afterMention } = denial;
  const list = scope.replace(LEAD_IN_PATTERN, '');
  if (hasUnmatchedClosingBracket(list) || CLAUSE_PATTERN.test(list)) return false;
  if (list.includes(',') && endsAtComma(denial)) return false;
  if (/,|\band\b/i.test(list) && AFFIRMATION_PATTERN.test(afterMention)) return false;

  const items = list.replace(/F?D\s?&\s?C/gi, '').split(LIST_SEPARATOR_PATTERN);
  if (isBareWord && items.length === 1) return QUALIFIERS_PATTERN.test(scope);
  const wordsBeforeMention = items.pop() ?? '';
  return (
    countWords(wordsBeforeMention) < MAX_ITEM_WORD_COUNT &&
    items.every((item) => countWords(item) <= MAX_ITEM_WORD_COUNT)
  );
}
