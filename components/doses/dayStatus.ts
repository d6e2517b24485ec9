import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import { describeTakenCount } from '@/domain/doses/describeTakenCount';
import type { DayStatus, DaySummary } from '@/domain/doses/dose';
import { formatCount } from '@/domain/formatter';

/** Each status has its own shape, so that color is never the only signal. */
export const DAY_STATUS_MARKS: Record<DayStatus, { icon: IconName; tone: Tone; label: string }> = {
  complete: { icon: 'checkmark-circle', tone: 'success', label: 'All taken' },
  partial: { icon: 'contrast', tone: 'warning', label: 'Some taken' },
  missed: { icon: 'close-circle', tone: 'danger', label: 'Missed' },
  skipped: { icon: 'remove-circle', tone: 'neutral', label: 'Skipped' },
  upcoming: { icon: 'ellipse-outline', tone: 'neutral', label: 'Planned' },
};

export function describeDaySummary(summary: DaySummary | null | undefined): string {
  if (!summary) return 'No doses planned';
  if (summary.status === 'upcoming' && summary.takenCount === 0) {
    return `${formatCount(summary.doseCount, 'dose')} planned`;
  }
  return describeTakenCount(summary);
}
