import type { BadgeProps } from '@/components/ui/Badge';
import type { CourseProgress } from '@/domain/doses/course';
import { formatCount } from '@/domain/formatter';
import { describeDay, type WordingContext } from '@/domain/items/describeDoseTime';
import { describeDays, describeSchedule } from '@/domain/items/describeSchedule';
import type { Supply } from '@/domain/items/supply';
import type { ItemOverview } from '@/services/items/loadItems';

/** More times than this are counted instead of listed. */
const MAX_LISTED_TIMES = 3;

export function summarizeSchedule(item: ItemOverview, context: WordingContext): string {
  const { formatter, today } = context;
  const { times, courseStart } = item;
  const summary =
    times.length > MAX_LISTED_TIMES
      ? `${describeDays(item, formatter)}, ${times.length} times a day`
      : describeSchedule(item, formatter);
  const startsLater = courseStart !== null && courseStart > today;
  return startsLater ? `${summary} · starts ${describeDay(courseStart, context)}` : summary;
}

/** Returns "7 of 21 doses taken · ends Jun 11". */
export function describeCourse(course: CourseProgress, context: WordingContext): string {
  const { takenCount, doseCount, endDate, isFinished } = course;
  const progress = `${takenCount} of ${formatCount(doseCount, 'dose')} taken`;
  if (!endDate) return progress;
  const verb = isFinished && endDate <= context.today ? 'ended' : 'ends';
  return `${progress} · ${verb} ${describeDay(endDate, context)}`;
}

export function getSupplyBadge({ doseCount, needsRefill }: Supply): BadgeProps {
  if (doseCount === 0 && needsRefill) {
    return { label: 'None left · refill now', tone: 'warning', icon: 'refresh' };
  }
  const label = `${formatCount(doseCount, 'dose')} left`;
  return needsRefill
    ? { label: `${label} · refill soon`, tone: 'warning', icon: 'refresh' }
    : { label };
}
