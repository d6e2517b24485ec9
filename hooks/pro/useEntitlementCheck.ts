import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { checkEntitlement } from '@/stores/entitlementStore';

/** Checks at launch, and on foreground, which picks up a pending purchase that was approved. */
export function useEntitlementCheck(): void {
  const { billing } = useServices();
  useEffect(() => {
    void checkEntitlement(billing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkEntitlement(billing);
    });
    return () => subscription.remove();
  }, [billing]);
}
