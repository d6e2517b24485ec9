/** Dates and times as a clock on the wall shows them. As strings they sort chronologically. */

/** YYYY-MM-DD */
export type LocalDate = string;
/** HH:mm */
export type LocalTime = string;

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
