export interface Offer {
  productId: string;
  period: 'monthly' | 'annual';
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface Entitlement {
  pro: boolean;
  productId: string | null;
  /** ISO 8601. */
  expiresAt: string | null;
}

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'pending' | 'unavailable' };

/** The app store's own billing. A method rejects when the store cannot be reached. */
export interface Billing {
  /** Empty when purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, productId: null, expiresAt: null };

/** The release takes no billing library, so it offers nothing and never grants Pro. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => NO_ENTITLEMENT,
  getEntitlement: async () => NO_ENTITLEMENT,
};
