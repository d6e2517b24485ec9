import { type Product, toProduct } from '@/domain/labels/productIdentity';
import type { Identification } from '@/services/api';
import { cacheMatchedLabel } from '@/services/labels/loadLabel';
import type { Services } from '@/services/services';

export type UnidentifiedReason = NonNullable<Identification['reason']>;

/** The label of a `match` or a `linked` product is in the cache. */
export type ScanOutcome =
  | { status: 'match' | 'linked'; product: Product }
  | { status: 'candidates'; identification: Identification }
  | { status: 'unidentified'; reason: UnidentifiedReason };

export async function toScanOutcome(
  services: Services,
  identification: Identification,
): Promise<ScanOutcome> {
  const { label, candidates, reason } = identification;
  if (label) {
    await cacheMatchedLabel(services, label);
    return { status: 'match', product: toProduct(label) };
  }
  if (candidates.length > 0) return { status: 'candidates', identification };
  return { status: 'unidentified', reason: reason ?? 'noNameMatch' };
}
