import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Entitlement, NO_ENTITLEMENT, unavailableBilling } from '@/device/billing';
import { checkEntitlement, setEntitlement, useEntitlementStore } from '@/stores/entitlementStore';

const PRO = { pro: true, productId: 'pro.monthly', expiresAt: '2027-07-07T12:00:00Z' };

async function launchApp(cached: Entitlement, getEntitlement: () => Promise<Entitlement>) {
  useEntitlementStore.setState({ entitlement: NO_ENTITLEMENT, isLoaded: false });
  const stored = JSON.stringify({ state: { entitlement: cached }, version: 0 });
  await AsyncStorage.setItem('entitlement', stored);
  await checkEntitlement({ ...unavailableBilling, getEntitlement });
  return useEntitlementStore.getState().entitlement;
}

test('the check at launch replaces the cached entitlement', async () => {
  expect(await launchApp(PRO, async () => NO_ENTITLEMENT)).toEqual(NO_ENTITLEMENT);
});

test('a failed check keeps the cached entitlement', async () => {
  expect(await launchApp(PRO, () => Promise.reject(new Error('Unreachable')))).toEqual(PRO);
});

test('a slow check does not undo a purchase made while it ran', async () => {
  const entitlement = await launchApp(NO_ENTITLEMENT, async () => {
    setEntitlement(PRO);
    return NO_ENTITLEMENT;
  });

  expect(entitlement).toEqual(PRO);
});
