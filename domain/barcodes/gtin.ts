const GTIN_LENGTH = 14;

/** `payload` is a GTIN without its last digit. */
export function computeCheckDigit(payload: string): string {
  const total = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (total % 10)) % 10);
}

export function hasValidCheckDigit(gtin: string): boolean {
  return gtin.endsWith(computeCheckDigit(gtin.slice(0, -1)));
}

export function toGtin14(gtin: string): string {
  return gtin.padStart(GTIN_LENGTH, '0');
}

/** Returns the UPC-A that an 8-digit UPC-E abbreviates. */
export function expandUpcE(code: string): string {
  const digits = code.slice(1, 6);
  const mode = Number(code[6]);
  let body = `${digits}0000${mode}`;
  if (mode <= 2) body = `${digits.slice(0, 2)}${mode}0000${digits.slice(2)}`;
  else if (mode <= 4) body = `${digits.slice(0, mode)}00000${digits.slice(mode)}`;
  return `${code[0]}${body}${code[7]}`;
}

/** GS1 reserves the prefixes 02, 04 and 20 to 29 for a store's own numbers. */
export function isStoreNumber(gtin14: string): boolean {
  return /^\d(02|04|2)/.test(gtin14);
}

/** Returns the digits as printed under a retail barcode: 12 for a UPC, 13 for an EAN. */
export function formatGtin(gtin14: string): string {
  return gtin14.replace(/^0{1,2}/, '');
}
