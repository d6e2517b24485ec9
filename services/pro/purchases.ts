import type { Entitlement, Offer } from '@/device/billing';
import { DescribedError } from '@/services/describeError';
import type { Services } from '@/services/services';

export type PurchaseStatus =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'unavailable'
  | 'failed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

export interface PurchaseResult {
  status: PurchaseStatus;
  /** Set when the app store reported one. */
  entitlement?: Entitlement;
}

export async function loadOffers({ billing }: Services): Promise<Offer[]> {
  try {
    return await billing.getOffers();
  } catch {
    throw new DescribedError({
      title: 'The store isn’t answering',
      message: 'Check your Wi-Fi or mobile data, then try again.',
    });
  }
}

export async function purchasePro({ billing }: Services, offer: Offer): Promise<PurchaseResult> {
  try {
    return await billing.purchase(offer.productId);
  } catch {
    return { status: 'failed' };
  }
}

export async function restorePro({ billing }: Services): Promise<PurchaseResult> {
  try {
    const entitlement = await billing.restore();
    return { status: entitlement.pro ? 'restored' : 'nothingToRestore', entitlement };
  } catch {
    return { status: 'restoreFailed' };
  }
}
