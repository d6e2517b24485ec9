import { formatCount } from '@/domain/formatter';

export function describeTakenCount(counts: { takenCount: number; doseCount: number }): string {
  return `${counts.takenCount} of ${formatCount(counts.doseCount, 'dose')} taken`;
}
