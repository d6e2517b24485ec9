/** Dates and times as a clock on the wall shows them. As strings they sort chronologically. */

/** YYYY-MM-DD */
export type LocalDate = string;
/** HH:mm */
export type LocalTime = string;
/** YYYY-MM-DDTHH:mm */
export type LocalDateTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Uses numeric Intl fields only: Hermes lacks the offset names that time zone libraries rely on.
function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return format;
}

export function toWallClock(instant: Date, timeZone: string): WallClock {
  const fields = getNumericFormat(timeZone).format(instant).split(/\D+/);
  const [month, day, year, hour, minute] = fields;
  // With hour12 false, some engines write midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function toLocalDateTime({ date, time }: WallClock): LocalDateTime {
  return `${date}T${time}`;
}

export function parseLocalDateTime(localDateTime: LocalDateTime): WallClock {
  const [date, time] = localDateTime.split('T');
  return { date, time };
}

const parseAsUtc = (date: LocalDate, time: LocalTime = '00:00') =>
  Date.parse(`${date}T${time}:00Z`);

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(parseAsUtc(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (parseAsUtc(end) - parseAsUtc(start)) / DAY_MS;
}

/** 0 is Sunday. */
export function getDayOfWeek(date: LocalDate): number {
  return new Date(parseAsUtc(date)).getUTCDay();
}

export function countMinutesBetween(start: LocalTime, end: LocalTime): number {
  return (parseAsUtc('2000-01-01', end) - parseAsUtc('2000-01-01', start)) / MINUTE_MS;
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  const { date, time } = toWallClock(new Date(timestamp), timeZone);
  return parseAsUtc(date, time) - timestamp;
}

// Intl calls cross into native code on Hermes, so each zone and date is looked up once.
const offsetsByZoneAndDate = new Map<string, [number, number]>();

/** Returns the zone's UTC offsets before and after `date`. They differ around a transition. */
function getSurroundingOffsets(date: LocalDate, timeZone: string): [number, number] {
  const key = `${timeZone} ${date}`;
  let offsets = offsetsByZoneAndDate.get(key);
  if (!offsets) {
    const midnight = parseAsUtc(date);
    offsets = [
      getOffsetMs(midnight - DAY_MS, timeZone),
      getOffsetMs(midnight + 2 * DAY_MS, timeZone),
    ];
    offsetsByZoneAndDate.set(key, offsets);
  }
  return offsets;
}

/** A time that daylight saving repeats gives its first occurrence; a skipped one, the next valid minute. */
export function toInstant({ date, time }: WallClock, timeZone: string): Date {
  const utcReading = parseAsUtc(date, time);
  const [offsetBefore, offsetAfter] = getSurroundingOffsets(date, timeZone);
  let timestamp = utcReading - Math.max(offsetBefore, offsetAfter);
  if (offsetBefore !== offsetAfter) {
    while (timestamp + getOffsetMs(timestamp, timeZone) < utcReading) timestamp += MINUTE_MS;
  }
  return new Date(timestamp);
}

/** False for a time that daylight saving skips. */
export function isExistingTime(wallClock: WallClock, timeZone: string): boolean {
  const [offsetBefore, offsetAfter] = getSurroundingOffsets(wallClock.date, timeZone);
  if (offsetBefore === offsetAfter) return true;
  return toWallClock(toInstant(wallClock, timeZone), timeZone).time === wallClock.time;
}

/** The current time, read once so that one operation sees one value. */
export interface Moment extends WallClock {
  instant: Date;
  timeZone: string;
}

export function toMoment(instant: Date, timeZone: string): Moment {
  return { ...toWallClock(instant, timeZone), instant, timeZone };
}

/** Returns `dayCount` consecutive dates, oldest first. */
export function listDatesEndingOn(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}
