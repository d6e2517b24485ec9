import { useFormatter } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useEntitlementStore } from '@/stores/entitlementStore';

export interface ProStatus {
  state: 'loading' | 'active' | 'expired' | 'none';
  /** Such as "Active through Jul 7, 2027", "Ended May 7, 2027" or "Not subscribed". */
  summary: string;
}

export function useProStatus(): ProStatus {
  const { entitlement, isLoaded } = useEntitlementStore();
  const { clock } = useServices();
  const formatter = useFormatter();
  const { pro, expiresAt } = entitlement;
  const endDate = expiresAt && formatter.formatInstantDate(new Date(expiresAt), 'withYear');

  if (!isLoaded) return { state: 'loading', summary: '' };
  if (pro) {
    // After a failed check, `expiresAt` can be the end of a period that has since been renewed.
    const isCurrent = !!expiresAt && new Date(expiresAt) > clock.getNow();
    return { state: 'active', summary: isCurrent ? `Active through ${endDate}` : 'Active' };
  }
  if (endDate) return { state: 'expired', summary: `Ended ${endDate}` };
  return { state: 'none', summary: 'Not subscribed' };
}
