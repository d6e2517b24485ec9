import { type Billing, type Entitlement, NO_ENTITLEMENT, type Offer } from '@/device/billing';
import type { Clock } from '@/device/clock';
import { DAY_MS } from '@/domain/wallClock';

import { getScenario, setScenario } from '@/dev/scenario';

const OFFERS: Offer[] = [
  { productId: 'pro.monthly', period: 'monthly', displayPrice: '$2.99' },
  { productId: 'pro.annual', period: 'annual', displayPrice: '$19.99' },
];

const DAY_COUNTS_BY_PERIOD = { monthly: 30, annual: 365 };

/**
 * A store that charges nothing. Its scenarios:
 * - `store`: `unavailable` or `unreachable`.
 * - `purchase`: `cancelled`, `pending` or `failed`.
 * - `subscriptionEnd`: the ISO 8601 end of a subscription that this install knows. A purchase sets it.
 * - `restorableSubscriptionEnd`: the same for one that only a restore finds.
 */
export function createBillingStandIn(clock: Clock): Billing {
  async function requireConnection(): Promise<void> {
    if ((await getScenario('store')) === 'unreachable') throw new Error('Store is unreachable');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await requireConnection();
    const expiresAt = await getScenario('subscriptionEnd');
    if (!expiresAt) return NO_ENTITLEMENT;
    const productId = (await getScenario('subscriptionProductId')) ?? OFFERS[0].productId;
    return { pro: new Date(expiresAt) > clock.getNow(), productId, expiresAt };
  }

  return {
    getEntitlement,
    async getOffers() {
      await requireConnection();
      return (await getScenario('store')) === 'unavailable' ? [] : OFFERS;
    },
    async purchase(productId) {
      await requireConnection();
      const scenario = await getScenario('purchase');
      if (scenario === 'failed') throw new Error('Payment was declined');
      if (scenario === 'cancelled' || scenario === 'pending') return { status: scenario };
      const offer = OFFERS.find((candidate) => candidate.productId === productId);
      if (!offer) return { status: 'unavailable' };
      const end = clock.getNow().getTime() + DAY_COUNTS_BY_PERIOD[offer.period] * DAY_MS;
      await setScenario('subscriptionEnd', new Date(end).toISOString());
      await setScenario('subscriptionProductId', productId);
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
    async restore() {
      await requireConnection();
      const restorableEnd = await getScenario('restorableSubscriptionEnd');
      if (restorableEnd) await setScenario('subscriptionEnd', restorableEnd);
      return getEntitlement();
    },
  };
}
