import { Notice } from '@/components/ui/Notice';
import { isOpen } from '@/domain/doses/doseEvent';
import { formatCount } from '@/domain/formatter';
import type { TodayData } from '@/hooks/today/useToday';

/** Says that no scheduled dose is left today. It renders nothing while one is. */
export function DayEndNotice({ data: { day, items, nextDoses } }: { data: TodayData }) {
  const doses = day.periods.flatMap((period) => period.doses);
  const hasOpenDose = doses.some(isOpen) || nextDoses.some(({ isDue }) => isDue);
  if (hasOpenDose) return null;

  if (!day.summary) {
    if (items.every(({ isAsNeeded }) => isAsNeeded)) return null;
    return <Notice icon="calendar-clear-outline" title="No doses planned today" />;
  }
  if (day.summary.status === 'complete') {
    return <Notice tone="success" icon="checkmark-circle" title="All done for today" />;
  }
  const missedCount = doses.filter(({ state }) => state === 'missed').length;
  const missedMessage = `${formatCount(missedCount, 'dose')} missed. If you took one, tap it below to correct it.`;
  return (
    <Notice
      icon="moon-outline"
      title="No more doses today"
      message={missedCount > 0 ? missedMessage : undefined}
    />
  );
}
