import { Platform } from 'react-native';

import type { Offer } from '@/device/billing';
import type { ErrorDescription } from '@/services/describeError';
import type { PurchaseStatus } from '@/services/pro/purchases';

export const STORE =
  Platform.OS === 'ios'
    ? { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' }
    : {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      };

export const PERIOD_NAMES: Record<Offer['period'], { title: string; unit: string }> = {
  monthly: { title: 'Monthly', unit: 'month' },
  annual: { title: 'Annual', unit: 'year' },
};

export function describePrice({ displayPrice, period }: Offer): string {
  return `${displayPrice} a ${PERIOD_NAMES[period].unit}`;
}

export function describeRenewal(offer: Offer): string {
  return `Your ${STORE.name} account is charged when you confirm. Pro renews automatically at ${describePrice(offer)} unless you cancel there at least 24 hours before the period ends.`;
}

/** The results that need more words than a toast. */
type PaywallOutcome = Exclude<PurchaseStatus, 'purchased' | 'restored' | 'cancelled'>;

export const OUTCOME_DESCRIPTIONS: Record<PaywallOutcome, ErrorDescription> = {
  pending: {
    title: 'Waiting for approval',
    message: 'Pro starts once the store confirms the payment. You don’t need to buy it again.',
  },
  failed: {
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method. If you were charged, restore the purchase.',
  },
  unavailable: {
    title: 'Pro can’t be bought right now',
    message: 'Purchases aren’t available in this version. The rest of Doseleaf works as usual.',
  },
  nothingToRestore: {
    title: 'No subscription to restore',
    message: `This ${STORE.name} account has no active Doseleaf Pro subscription.`,
  },
  restoreFailed: {
    title: 'Couldn’t restore',
    message: 'The store isn’t answering. Check your connection, then try again.',
  },
};
