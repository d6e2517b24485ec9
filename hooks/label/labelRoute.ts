import type { Href } from 'expo-router';

import type { ScannedBarcode } from '@/domain/barcodes/parseBarcode';
import type { LabelReference, LabelSource } from '@/domain/label';
import type { Product } from '@/domain/labels/productIdentity';

/** What Scan or the item editor hands on through Search to Result. */
export type LookupContext = {
  /** The GTIN of a barcode that no source lists, which the user can link to the label. */
  unknownGtin?: string;
  lot?: string;
  expiryDate?: string;
  /** The Cabinet item that the user wants to link to a label. */
  linkItemId?: string;
};

export type IdentificationBasis = 'match' | 'choice';

export type LabelParams = LookupContext & {
  source: LabelSource;
  id: string;
  /** The Cabinet item whose label this is. */
  itemId?: string;
  basis?: IdentificationBasis;
  productName?: string;
  strength?: string;
  form?: string;
};

export function toPackageContext({ lot, expiryDate }: ScannedBarcode): LookupContext {
  return { lot: lot ?? undefined, expiryDate: expiryDate ?? undefined };
}

export function toUnknownBarcodeContext(barcode: ScannedBarcode | null): LookupContext {
  return barcode ? { ...toPackageContext(barcode), unknownGtin: barcode.gtin } : {};
}

export function getLabelHref(
  { source, id, productName, strength, form }: Product,
  basis: IdentificationBasis,
  context: LookupContext,
): Href {
  const params: LabelParams = {
    ...context,
    source,
    id,
    basis,
    productName,
    strength: strength ?? undefined,
    form: form ?? undefined,
  };
  return { pathname: '/label/[source]/[id]', params };
}

/** Opens a label that no lookup led to, such as that of the Cabinet item `itemId`. */
export function getStoredLabelHref({ source, id }: LabelReference, itemId?: string): Href {
  return { pathname: '/label/[source]/[id]', params: { source, id, itemId } };
}

export function getSearchHref(context: LookupContext, query?: string): Href {
  return { pathname: '/search', params: { ...context, query } };
}
