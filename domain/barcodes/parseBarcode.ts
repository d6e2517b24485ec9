import type { PackageDetails } from '@/domain/items/item';

import { parseGs1Fields } from './gs1';
import { expandUpcE, hasValidCheckDigit, isStoreNumber, toGtin14 } from './gtin';

const RETAIL_TYPES = ['upc_a', 'upc_e', 'ean13', 'ean8', 'itf14'] as const;

/** Code 128 and Code 39 are decoded so that a pharmacy's own barcode gets an explanation. */
export const BARCODE_TYPES = [...RETAIL_TYPES, 'datamatrix', 'code128', 'code39'] as const;

export interface ScannedBarcode extends PackageDetails {
  /** The GTIN as printed, which is all that the server receives. */
  code: string;
  /** The 14-digit form, which is the same for every symbology. */
  gtin: string;
}

export type BarcodeProblem = 'wrongCheckDigit' | 'notProductCode';

type BarcodeReading = { barcode: ScannedBarcode } | { problem: BarcodeProblem };

function createReading(barcode: ScannedBarcode): BarcodeReading {
  if (!hasValidCheckDigit(barcode.gtin)) return { problem: 'wrongCheckDigit' };
  return isStoreNumber(barcode.gtin) ? { problem: 'notProductCode' } : { barcode };
}

/** Decoders disagree on the type and length of a UPC-A, so a GTIN is read by its length. */
export function parseBarcode(type: string, text: string): BarcodeReading {
  if (!RETAIL_TYPES.some((retailType) => retailType === type)) {
    const fields = parseGs1Fields(text);
    return fields ? createReading({ ...fields, code: fields.gtin }) : { problem: 'notProductCode' };
  }
  if (!/^(\d{8}|\d{12,14})$/.test(text)) return { problem: 'notProductCode' };
  const isUpcE = type === 'upc_e' && text.length === 8;
  const gtin = toGtin14(isUpcE ? expandUpcE(text) : text);
  return createReading({ code: text, gtin, lot: null, expiryDate: null });
}
