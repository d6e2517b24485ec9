import type { TextSpan } from './findMentions';

/** What a label says of a substance that it names. When in doubt, the substance is `listed`. */
export type Presence = 'listed' | 'mayContain' | 'sharedFacility' | 'absent';

/** Bounds the work per mention. No claim's wording reaches further. */
const CONTEXT_LENGTH = 400;
const MAX_LIST_ITEM_WORD_COUNT = 4;

const SENTENCE_END_PATTERN = /(?<!\b(?:no|inc|st|vit))[.!?](?=\s|$|[A-Z])|[\n•]/i;

/** The last cue before a mention decides. At one position, the earlier group wins. */
const CUE_GROUPS = [
  ['listed', /with or without|(?:contains? )?no (?:less|more) than/],
  [
    'sharedFacility',
    /(?:facilit(?:y|ies)|equipment|(?:in a|same) (?:plant|line))(?:[^;:]{0,60}?(?:that|which) (?:may )?(?:also )?contains?)?/,
  ],
  ['mayContain', /may (?:also )?(?:contain|include)|traces? (?:amounts )?of/],
  [
    'absent',
    /(?:contains?|has|have|with) (?:no|none)|(?:not|never|do(?:es)?n['’]t) (?:contain|include|(?:made|manufactured|formulated|derived) (?:with|from))|(?<!-)free (?:of|from)|(?:made|formulated|manufactured) without|excludes?/,
  ],
  ['absentInList', /no(?!\.|\s?\d)|without|zero/],
  [
    'listed',
    /contains|contain|but|however|except|other than|(?:inactive|active|other) ingredients?|ingredients?(?=\s*(?::|are|include))/,
  ],
] as const;

const CUE_PATTERN = new RegExp(
  CUE_GROUPS.map(([, pattern]) => `\\b(${pattern.source})\\b`).join('|'),
  'gi',
);

/** "Free" that describes a substance instead of denying one: "free base", "free fatty acids". */
const FREE = /free\b(?![\s-]+(?:base|acid|fatty|form|range|amino|of|from))/.source;
const FREE_SUFFIX_PATTERN = new RegExp(`^(?:-free\\b|[\\s-]+${FREE})`, 'i');
const FREE_LIST_PATTERN = new RegExp(
  `^-?(?:\\s?,\\s?[a-z ]{2,20}-?){0,12},?\\s?(?:and|or|&|/)\\s?[a-z]+(?: [a-z]+)?[\\s-]+${FREE}`,
  'i',
);

function isShortList(text: string): boolean {
  return text
    .split(/[,/&]|\b(?:and|or|nor)\b/i)
    .every((item) => item.trim().split(/\s+/).length <= MAX_LIST_ITEM_WORD_COUNT);
}

function closesBracket(text: string): boolean {
  return text.split(')').length > text.split('(').length;
}

function classifyByCues(before: string): Presence | null {
  const cues = Array.from(before.matchAll(CUE_PATTERN), (match) => ({
    kind: CUE_GROUPS[match.slice(1).findIndex(Boolean)][0],
    scope: before.slice(match.index + match[0].length),
    isInsideList: /,\s*$/.test(before.slice(0, match.index)),
  }));

  // A denial whose scope has ended gives way to the cue before it.
  for (const { kind, scope, isInsideList } of cues.reverse()) {
    if (kind !== 'absent' && kind !== 'absentInList') return kind;
    if (closesBracket(scope)) continue;
    if (kind === 'absent') return 'absent';
    const hasEnded =
      !isShortList(scope) || scope.includes(';') || (isInsideList && scope.includes(','));
    if (!hasEnded) return 'absent';
  }
  return null;
}

export function classifyMention(text: string, { start, end }: TextSpan): Presence {
  const sentencesBefore = text
    .slice(Math.max(0, start - CONTEXT_LENGTH), start)
    .split(SENTENCE_END_PATTERN);
  const before = sentencesBefore[sentencesBefore.length - 1];
  const [after] = text.slice(end, end + CONTEXT_LENGTH).split(SENTENCE_END_PATTERN);

  if (FREE_SUFFIX_PATTERN.test(after) || /\bnon[\s-]$/i.test(before)) return 'absent';
  return classifyByCues(before) ?? (FREE_LIST_PATTERN.test(after) ? 'absent' : 'listed');
}
