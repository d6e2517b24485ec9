import type { Formatter } from '@/domain/formatter';
import { addDays, type LocalDate, toWallClock, type WallClock } from '@/domain/wallClock';

export interface WordingContext {
  formatter: Formatter;
  today: LocalDate;
}

/** Returns "today", "tomorrow", "yesterday", "Jun 11" or "Jan 3, 2028". */
export function describeDay(date: LocalDate, { formatter, today }: WordingContext): string {
  if (date === today) return 'today';
  if (date === addDays(today, 1)) return 'tomorrow';
  if (date === addDays(today, -1)) return 'yesterday';
  return formatter.formatDate(date, date.startsWith(today.slice(0, 4)) ? 'monthDay' : 'withYear');
}

/** Returns "Jun 11, 8:00 PM". */
export function describeDoseTime({ date, time }: WallClock, context: WordingContext): string {
  return `${describeDay(date, context)}, ${context.formatter.formatTime(time)}`;
}

/** Returns "Last taken today, 8:00 AM". */
export function describeLastDose(
  lastTakenAt: Date | null,
  timeZone: string,
  context: WordingContext,
): string {
  if (!lastTakenAt) return 'No dose logged yet';
  return `Last taken ${describeDoseTime(toWallClock(lastTakenAt, timeZone), context)}`;
}
