import { router } from 'expo-router';

import { useAction } from '@/hooks/useAction';
import { setItemPackage } from '@/services/items/saveItem';
import { showToast } from '@/stores/overlayStore';

import type { LabelSubject } from './useLabelSubject';

/** Saves a lot with the Cabinet item. Without an item, it stays in the route for "Add to Cabinet". */
export function useSaveLot({ item, packageDetails }: LabelSubject): (lot: string) => void {
  return useAction(async (services, lot: string) => {
    if (!item) return router.setParams({ lot: lot || undefined });
    await setItemPackage(services, item.id, { ...packageDetails, lot });
    showToast(lot ? 'Lot saved' : 'Lot removed');
  }).run;
}
