import type { WordingContext } from '@/domain/items/describeDoseTime';
import { useFormatter, useWallClock } from '@/hooks/useClock';

export function useWordingContext(): WordingContext {
  return { formatter: useFormatter(), today: useWallClock().date };
}
