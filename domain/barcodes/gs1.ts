import type { PackageDetails } from '@/domain/items/item';
import type { LocalDate } from '@/domain/wallClock';

const GROUP_SEPARATOR = '\x1d';
const MAX_GS1_LOT_LENGTH = 20;

const GTIN_IDENTIFIER = '01';
const LOT_IDENTIFIER = '10';
const EXPIRY_IDENTIFIER = '17';

/** Elements that need no separator: the first two digits, and the length with the identifier. */
const FIXED_LENGTHS: [RegExp, number][] = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

interface Gs1Fields extends PackageDetails {
  gtin: string;
}

/** Decoders may add a symbology identifier such as "]d2", or bracket each identifier. */
function normalizeElementString(text: string): string {
  const data = text.replace(/^\][A-Za-z]\d/, '');
  return data.startsWith('(') ? data.replace(/\((\d{2,4})\)/g, `${GROUP_SEPARATOR}$1`) : data;
}

function splitElements(group: string): string[] {
  const elements: string[] = [];
  let remainder = group;
  while (remainder !== '') {
    const length = FIXED_LENGTHS.find(([prefix]) => prefix.test(remainder))?.[1];
    elements.push(remainder.slice(0, length));
    remainder = length === undefined ? '' : remainder.slice(length);
  }
  return elements;
}

/** `value` is YYMMDD, where day 00 means the last day of the month. */
function parseExpiryDate(value: string): LocalDate | null {
  const match = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(value);
  if (!match) return null;
  const [, year, month, day] = match;
  const lastDay = new Date(Date.UTC(2000 + Number(year), Number(month), 0)).getUTCDate();
  if (Number(day) > lastDay) return null;
  return `20${year}-${month}-${day === '00' ? lastDay : day}`;
}

/** Returns null if `text` has no GTIN element. The serial number and other elements are dropped. */
export function parseGs1Fields(text: string): Gs1Fields | null {
  const elements = normalizeElementString(text).split(GROUP_SEPARATOR).flatMap(splitElements);
  const getValue = (identifier: string) =>
    elements.find((element) => element.startsWith(identifier))?.slice(identifier.length) ?? '';

  const gtin = getValue(GTIN_IDENTIFIER);
  if (!/^\d{14}$/.test(gtin)) return null;
  const lot = getValue(LOT_IDENTIFIER);
  return {
    gtin,
    // A longer value has lost its separator and runs into the next element.
    lot: lot !== '' && lot.length <= MAX_GS1_LOT_LENGTH ? lot : null,
    expiryDate: parseExpiryDate(getValue(EXPIRY_IDENTIFIER)),
  };
}
