import type { ScannedBarcode } from '@/domain/barcodes/parseBarcode';
import { identifyBarcode } from '@/services/api';
import type { Services } from '@/services/services';

import { loadLinkedProduct } from './linkedBarcodes';
import { type ScanOutcome, toScanOutcome } from './outcome';

/** A barcode that the user linked needs no request. The lot and expiry date are never sent. */
export async function lookUpBarcode(
  services: Services,
  barcode: ScannedBarcode,
  signal?: AbortSignal,
): Promise<ScanOutcome> {
  const product = await loadLinkedProduct(services, barcode.gtin);
  if (product) return { status: 'linked', product };
  const { data } = await identifyBarcode({
    client: services.api,
    body: { code: barcode.code },
    signal,
    throwOnError: true,
  });
  return toScanOutcome(services, data);
}
