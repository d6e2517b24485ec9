import { type LocalDate, type LocalTime, toWallClock } from './wallClock';

export interface DisplayPreferences {
  locale: string;
  /** Null when the device does not report it; the locale then decides. */
  uses24HourClock: boolean | null;
  timeZone: string;
}

const DATE_STYLES = {
  /** Jan 17 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Sun, Jan 17 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sunday, January 17 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 17, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  weekdayLong: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  formatTime(time: LocalTime): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatInstantTime(instant: Date): string;
  formatInstantDate(instant: Date, style: DateStyle): string;
}

/** Wall-clock values are parsed and formatted as UTC, so that no zone can shift them. */
function createFormatter({ locale, uses24HourClock, timeZone }: DisplayPreferences): Formatter {
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    // With timeStyle, Hermes on iOS ignores hourCycle.
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const formatTime = (time: LocalTime) => timeFormat.format(new Date(`2000-01-01T${time}:00Z`));
  const formatDate = (date: LocalDate, style: DateStyle) => {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      timeZone: 'UTC',
      ...DATE_STYLES[style],
    });
    return dateFormats[style].format(new Date(`${date}T00:00:00Z`));
  };

  return {
    formatTime,
    formatDate,
    formatInstantTime: (instant) => formatTime(toWallClock(instant, timeZone).time),
    formatInstantDate: (instant, style) => formatDate(toWallClock(instant, timeZone).date, style),
  };
}

const formattersByPreferences = new Map<string, Formatter>();

/** Shares formatters, because each Intl constructor is a slow native call on Android. */
export function getFormatter(preferences: DisplayPreferences): Formatter {
  const key = JSON.stringify(preferences);
  const formatter = formattersByPreferences.get(key) ?? createFormatter(preferences);
  formattersByPreferences.set(key, formatter);
  return formatter;
}

/** Returns "1 dose" or "2 doses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "25 min", "2 hr" or "2 hr 5 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
