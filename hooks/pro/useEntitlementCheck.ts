import { useEffect } from 'react';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import { checkEntitlement } from '@/stores/entitlementStore';

/** Checks at launch, and on foreground, which picks up a pending purchase that was approved. */
export function useEntitlementCheck(): void {
  const { billing } = useServices();
  useEffect(() => {
    void checkEntitlement(billing);
  }, [billing]);
  useForegroundEffect(() => checkEntitlement(billing));
}
