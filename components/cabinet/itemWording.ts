import type { BadgeProps } from '@/components/ui/Badge';
import type { CourseProgress } from '@/domain/doses/course';
import { describeTakenCount } from '@/domain/doses/describeTakenCount';
import { formatCount } from '@/domain/formatter';
import {
  describeDay,
  describeLastDose,
  type WordingContext,
} from '@/domain/items/describeDoseTime';
import { describeDays, describeSchedule } from '@/domain/items/describeSchedule';
import type { Supply } from '@/domain/items/supply';
import type { ItemOverview } from '@/services/items/loadItems';

/** More times than this are counted instead of listed. */
const MAX_LISTED_TIMES = 3;
const NO_BREAK_SPACE = '\u00A0';

function summarizeSchedule(item: ItemOverview, context: WordingContext): string {
  const { formatter, today } = context;
  const { times, courseStart } = item;
  const summary =
    times.length > MAX_LISTED_TIMES
      ? `${describeDays(item, formatter)}, ${times.length} times a day`
      : describeSchedule(item, formatter);
  const startsLater = courseStart !== null && courseStart > today;
  return startsLater ? `${summary} · starts ${describeDay(courseStart, context)}` : summary;
}

/** The schedule, or for an as-needed item its last dose. */
export function describeTiming(
  item: ItemOverview,
  context: WordingContext,
  timeZone: string,
): string {
  if (!item.isAsNeeded) return summarizeSchedule(item, context);
  return describeLastDose(item.lastTakenAt, timeZone, context);
}

/** Returns "7 of 21 doses taken · ends Jun 11". */
export function describeCourse(course: CourseProgress, context: WordingContext): string {
  const { endDate, isFinished } = course;
  const progress = describeTakenCount(course);
  if (!endDate) return progress;
  const verb = isFinished && endDate <= context.today ? 'ended' : 'ends';
  const ending = `${verb} ${describeDay(endDate, context)}`.replaceAll(' ', NO_BREAK_SPACE);
  return `${progress} · ${ending}`;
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
