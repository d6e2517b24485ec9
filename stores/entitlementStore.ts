import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type Billing, type Entitlement, NO_ENTITLEMENT } from '@/device/billing';

interface EntitlementState {
  entitlement: Entitlement;
  /** False until the cached entitlement has been read. */
  isLoaded: boolean;
}

export const useEntitlementStore = create<EntitlementState>()(
  persist((): EntitlementState => ({ entitlement: NO_ENTITLEMENT, isLoaded: false }), {
    name: 'entitlement',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ entitlement }) => ({ entitlement }),
    skipHydration: true,
  }),
);

export function setEntitlement(entitlement: Entitlement): void {
  useEntitlementStore.setState({ entitlement });
}

/** Loads the cached entitlement, then asks the app store. A failed check keeps the cached value. */
export async function checkEntitlement(billing: Billing): Promise<void> {
  if (!useEntitlementStore.getState().isLoaded) {
    await useEntitlementStore.persist.rehydrate();
    useEntitlementStore.setState({ isLoaded: true });
  }
  const previous = useEntitlementStore.getState().entitlement;
  const checked = await billing.getEntitlement().catch(() => previous);
  // A purchase that finished during the check is newer than the check's result.
  if (useEntitlementStore.getState().entitlement === previous) setEntitlement(checked);
}
