import type { Formatter } from '@/domain/formatter';
import { addDays } from '@/domain/wallClock';

import type { Schedule } from './schedule';

const REFERENCE_SUNDAY = '2023-01-01';

/** Returns "Every day", "Weekdays", "Mon, Wed, Fri", "Every 3 days" or "As needed". */
export function describeDays(schedule: Schedule, formatter: Formatter): string {
  const { isAsNeeded, intervalDays, daysOfWeek } = schedule;
  if (isAsNeeded) return 'As needed';
  if (intervalDays === 2) return 'Every other day';
  if (intervalDays !== null) return `Every ${intervalDays} days`;
  if (daysOfWeek.length === 7) return 'Every day';
  if (daysOfWeek.join('') === '12345') return 'Weekdays';
  if (daysOfWeek.join('') === '06') return 'Weekends';

  const dates = daysOfWeek.map((day) => addDays(REFERENCE_SUNDAY, day));
  if (dates.length === 1) return `Every ${formatter.formatDate(dates[0], 'weekdayLong')}`;
  return dates.map((date) => formatter.formatDate(date, 'weekdayShort')).join(', ');
}

/** Returns "Every day at 8:00 AM and 8:00 PM". */
export function describeSchedule(schedule: Schedule, formatter: Formatter): string {
  const days = describeDays(schedule, formatter);
  if (schedule.isAsNeeded) return days;

  const times = schedule.times.map(formatter.formatTime);
  const lastTime = times.pop();
  return `${days} at ${times.length > 0 ? `${times.join(', ')} and ` : ''}${lastTime}`;
}
