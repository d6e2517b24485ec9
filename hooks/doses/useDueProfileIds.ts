import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadDueCounts } from '@/services/doses/loadToday';

/** The profiles that have a dose due now. */
export function useDueProfileIds(): string[] {
  const { data: dueCounts = {} } = useDatabaseQuery(['dueCounts'], loadDueCounts);
  return Object.keys(dueCounts);
}
