import { useQuery } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import type { Offer } from '@/device/billing';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { loadOffers, purchasePro, type PurchaseResult, restorePro } from '@/services/pro/purchases';
import { setEntitlement } from '@/stores/entitlementStore';
import { showMessage, showToast } from '@/stores/overlayStore';

import { OUTCOME_DESCRIPTIONS } from './paywallWording';

export function usePaywall() {
  const services = useServices();
  const offers = useQuery({ queryKey: ['offers'], queryFn: () => loadOffers(services), gcTime: 0 });
  const [period, setPeriod] = useState<Offer['period']>('monthly');
  const [isPending, setIsPending] = useState(false);

  function applyResult({ status, entitlement }: PurchaseResult): void {
    if (entitlement) setEntitlement(entitlement);
    if (status === 'purchased' || status === 'restored') {
      showToast(status === 'purchased' ? 'Welcome to Doseleaf Pro' : 'Doseleaf Pro restored');
      void notificationAsync(NotificationFeedbackType.Success);
    } else if (status === 'pending') {
      setIsPending(true);
    } else if (status === 'cancelled') {
      showToast('Purchase canceled. You weren’t charged.');
    } else {
      void showMessage(OUTCOME_DESCRIPTIONS[status]);
    }
  }

  return {
    offers,
    selectedOffer: offers.data?.find((offer) => offer.period === period) ?? offers.data?.at(0),
    selectPeriod: setPeriod,
    /** A purchase waits for a parent’s approval or a slow payment method. */
    isPending,
    purchase: useAction(async (_services, offer: Offer) =>
      applyResult(await purchasePro(services, offer)),
    ),
    restore: useAction(async () => applyResult(await restorePro(services))),
  };
}
