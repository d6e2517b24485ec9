import { type Billing, unavailableBilling } from '@/device/billing';
import type { Clock } from '@/device/clock';

export function createBillingStandIn(_clock: Clock): Billing {
  return unavailableBilling;
}
