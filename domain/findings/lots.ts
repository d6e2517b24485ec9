/** What a recall's text says of one lot. `notNamed` never clears a recall: lots are free text. */
export type LotStatus = 'named' | 'allLots' | 'notNamed' | 'noLot';

const ALL_LOTS_PATTERN =
  /\ball\s+(?:\w+\s+){0,2}(?:lots?|codes?|batch(?:es)?|products?|supplements|skus|exp\w*)\b|^\W*all\W*$/i;
const LOT_PREFIX_PATTERN = /\b(?:lots?|batch)(?:\s*(?:number|no)s?\b)?/gi;
/** The expiry date that a user copied from the package along with the lot. */
const EXPIRY_SUFFIX_PATTERN = /[\s,;]exp.*$/i;
const RANGE_PATTERNS = [
  /\b([a-z\d]{3,20})\s*[-–]\s*([a-z\d]{3,20})\b/gi,
  /\b([a-z\d-]{3,20})\s+(?:through|thru|to)[\s#:]+([a-z\d-]{3,20})\b/gi,
];

/** Stamped lots make O and 0, and I and 1, hard to tell apart. */
function splitLotTokens(text: string): string[] {
  const upperCase = text.replace(LOT_PREFIX_PATTERN, ' ').toUpperCase();
  return (
    upperCase
      .replace(/O/g, '0')
      .replace(/I/g, '1')
      .match(/[A-Z\d]+/g) ?? []
  );
}

/** Punctuation inside a lot is ignored, so "17275284" equals "17-275284". */
function containsLot(codeInfo: string, lotKey: string): boolean {
  return codeInfo.split(/[,;]/).some((listEntry) => {
    const tokens = splitLotTokens(listEntry);
    return tokens.some((token, firstIndex) => {
      let joined = token;
      for (let index = firstIndex + 1; joined !== lotKey; index += 1) {
        if (index === tokens.length || !lotKey.startsWith(joined)) return false;
        joined += tokens[index];
      }
      return true;
    });
  });
}

function isInRange(codeInfo: string, lotKey: string): boolean {
  const getShape = (key: string) => key.replace(/\d/g, '0');
  const text = codeInfo.replace(LOT_PREFIX_PATTERN, ' ');
  return RANGE_PATTERNS.flatMap((pattern) => Array.from(text.matchAll(pattern))).some((range) => {
    const [first, last] = [range[1], range[2]].map((bound) => splitLotTokens(bound).join(''));
    const hasSameShape = [first, last].every((bound) => getShape(bound) === getShape(lotKey));
    return hasSameShape && first <= lotKey && lotKey <= last;
  });
}

export function getLotStatus(codeInfo: string, lot: string | null): LotStatus {
  const lotKey = splitLotTokens(lot?.replace(EXPIRY_SUFFIX_PATTERN, '') ?? '').join('');
  if (lotKey && (containsLot(codeInfo, lotKey) || isInRange(codeInfo, lotKey))) return 'named';
  if (ALL_LOTS_PATTERN.test(codeInfo)) return 'allLots';
  return lotKey ? 'notNamed' : 'noLot';
}
