import { isMentionDenied } from './denialScope';
import type { TextSpan } from './words';

/** What a label says of a substance that it names. When in doubt, the substance is `listed`. */
export type Presence = 'listed' | 'mayContain' | 'sharedFacility' | 'absent';

/** Bounds the work per mention. No claim's wording reaches further. */
const CONTEXT_LENGTH = 400;

/** A line break ends a sentence, unless the line ends in the middle of a list. */
const SENTENCE_END_PATTERN =
  /(?<!\b(?:no|inc|st|vit))[.!?](?=\s|$|[A-Z])|(?<!(?:[:,]|\bor)[ \r]{0,3})\n|•/i;

/** The last cue before a mention decides. At one position, the earlier group wins. */
const CUE_GROUPS = [
  [
    'listed',
    /with or without|(?:contains? )?no (?:less|more) than|not (?:contain|include) (?:less|more) than/,
  ],
  [
    'sharedFacility',
    /(?:facilit(?:y|ies)|equipment|(?:in a|same) (?:plant|line))(?:[^;:]{0,60}?(?:that|which) (?:may )?(?:also )?contains?)?/,
  ],
  ['mayContain', /may (?:also )?(?:contain|include)|traces? (?:amounts )?of/],
  [
    'denial',
    /(?:contains?|has|have|with) (?:no|none|neither)(?![.-]|\s?\d)|(?:not|never|nor does it|do(?:es)?n['’]t) (?:contain|include|process|handle|(?:made|manufactured|formulated|derived) (?:with|from))|(?<!-)free (?:of|from)|(?<!-)free(?=:)|devoid of|(?:made|formulated|manufactured) without|excludes?/,
  ],
  ['bareDenial', /no(?!\.|\s?\d)|neither|without/],
  [
    'listed',
    /^allergens?(?=:)|contains|contain|but|however|except(?:ion)?|other than|(?:apart|aside) from|besides|save for|(?:inactive|active|other) ingredients?|(?<!(?:following|these) )ingredients?(?=\s*(?::|are|include))/,
  ],
] as const;

const CUE_PATTERN = new RegExp(
  CUE_GROUPS.map(([, pattern]) => `\\b(${pattern.source})\\b`).join('|'),
  'gi',
);

/** Takes back or weakens the absence claim after it: "not gluten-free", "99% lactose-free". */
const HEDGE_PATTERN =
  /(?:\b(?:not|isn['’]t)(?: (?:be|certified|considered|completely|entirely|an?))*|\b(?:virtually|practically|almost|nearly|essentially)|(?<!10)\d\s?%)\s+$|(?:not|n['’]t|unable to|no) (?:be )?guarantee/i;

/** "Free" that describes a substance instead of denying one: "free base", "free fatty acids". */
const FREE_CLAIM_SOURCE =
  /free\b(?![\s-]+(?:base|acid|fatty|flow|form\b|radical|range|amino|of\b|from\b))/.source;
const DENIAL_SUFFIX_PATTERN = new RegExp(
  `^(?:\\)?-free\\b|\\)?[\\s-]+${FREE_CLAIM_SOURCE}|\\s?:\\s?(?:no|none|absent)\\s*(?:$|[.,;])|\\s(?:is|are) not (?:present|used|included|an ingredient)\\b)`,
  'i',
);
/** "Soy, egg and dairy free" ends its clause, unlike "milk and gluten-free oats". */
const FREE_LIST_PATTERN =
  /^-?(?:\s?[,/]\s?[a-z ]{2,20}-?){0,12},?\s?(?:and|or|&|\/)\s?[a-z]+(?: [a-z]+)?[\s-]+free(?: formula| product)?\s*(?:$|[;)*])/i;

function classifyByCues(before: string, afterMention: string): Presence | null {
  // A denial whose scope has ended gives way to the cue before it.
  for (const cue of Array.from(before.matchAll(CUE_PATTERN)).reverse()) {
    const [kind] = CUE_GROUPS[cue.slice(1).findIndex(Boolean)];
    if (kind !== 'denial' && kind !== 'bareDenial') return kind;
    const beforeDenial = before.slice(0, cue.index);
    const scope = before.slice(cue.index + cue[0].length);
    if (isMentionDenied({ isBareWord: kind === 'bareDenial', beforeDenial, scope, afterMention })) {
      return HEDGE_PATTERN.test(beforeDenial) ? 'mayContain' : 'absent';
    }
  }
  return null;
}

function splitSentences(text: string): string[] {
  return text.replace(/[\u2010\u2011]/g, '-').split(SENTENCE_END_PATTERN);
}

export function classifyMention(text: string, { start, end }: TextSpan): Presence {
  const before = splitSentences(text.slice(Math.max(0, start - CONTEXT_LENGTH), start)).pop() ?? '';
  const [after] = splitSentences(text.slice(end, end + CONTEXT_LENGTH));
  const claimedAbsence = HEDGE_PATTERN.test(before) ? 'mayContain' : 'absent';

  if (DENIAL_SUFFIX_PATTERN.test(after) || /\b(?:non|zero)[\s-]$/i.test(before))
    return claimedAbsence;
  const isInFreeList = FREE_LIST_PATTERN.test(after);
  return classifyByCues(before, after) ?? (isInFreeList ? claimedAbsence : 'listed');
}
