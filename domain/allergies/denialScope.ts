/** A denial such as "contains no", and the text of its sentence around one mention. */
export interface Denial {
  /** True for "no" and "without", which can stand anywhere in a list of ingredients. */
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
/** Any other word before the substance may narrow the denial: "no pork gelatin", "No Flush Niacin". */
const QUALIFIERS_PATTERN =
  /^\s*(?:(?:added|any|artificial|synthetic|natural|detectable|known|dry|rubber|tree|cow['’]s|crustacean|sodium)\s+)*$/i;
const INGREDIENT_HEADING_PATTERN = /\bingredients?\s*(?::|are|include)/i;
/** Follows a substance that is present: "soy lecithin is used", "lactose 50 mg". */
const AFFIRMATION_PATTERN =
  /^(?:\s(?!and\b|or\b)[a-z]+){0,2}\s(?:(?:is|are|used|added|present)\b|\d[\d.,]*\s?(?:mg|mcg|g)\b)/i;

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
  const list = denial.scope.replace(LEAD_IN_PATTERN, '').replace(/F?D\s?&\s?C/gi, '');
  if (hasUnmatchedClosingBracket(list) || CLAUSE_PATTERN.test(list)) return false;
  if (list.includes(',') && endsAtComma(denial)) return false;
  const canStartClause = /(?:[,(]|\band)\s*$/i.test(list);
  if (canStartClause && AFFIRMATION_PATTERN.test(denial.afterMention)) return false;

  const items = list.split(LIST_SEPARATOR_PATTERN);
  const wordsBeforeMention = items.pop() ?? '';
  return (
    QUALIFIERS_PATTERN.test(wordsBeforeMention) &&
    items.every((item) => countWords(item) <= MAX_ITEM_WORD_COUNT)
  );
}
