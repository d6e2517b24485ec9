import { unparse } from 'papaparse';

import {
  compareByTime,
  type DoseEvent,
  type DoseState,
  isAnswered,
} from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import { addDays, DAY_MS, type LocalDate, toInstant, toWallClock } from '@/domain/wallClock';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Cells that a spreadsheet would run as a formula, or turn into a date as it does "1/2" and "1-1-1". */
const MISREAD_CELL_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\d{1,2}(?: ?[-/] ?\d{1,4}){1,2}$/;

const HEADINGS = ['Person', 'Date', 'Scheduled time', 'Medicine', 'Dose', 'Status', 'Recorded at'];

const STATUS_WORDING: Record<DoseState, string> = {
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
  pending: 'Due',
  notYet: 'Due',
};

/** Returns a formatter that avoids a slow Intl call for instants on `date`, if it has 24 hours. */
function createInstantFormatter(date: LocalDate, timeZone: string): (instant: Date) => string {
  const dayStart = +toInstant({ date, time: '00:00' }, timeZone);
  const dayEnd = +toInstant({ date: addDays(date, 1), time: '00:00' }, timeZone);
  return (instant) => {
    if (dayEnd - dayStart === DAY_MS && dayStart <= +instant && +instant < dayEnd) {
      return `${date} ${new Date(+instant - dayStart).toISOString().slice(11, 16)}`;
    }
    const wallClock = toWallClock(instant, timeZone);
    return `${wallClock.date} ${wallClock.time}`;
  };
}

/** One row for each dose, oldest first. "Recorded at" is in `timeZone`. */
export function createHistoryCsv(
  profileName: string,
  doses: DoseEvent[],
  timeZone: string,
): string {
  const dosesByDate = groupBy([...doses].sort(compareByTime), ({ date }) => date);
  const rows = [...dosesByDate].flatMap(([date, dayDoses]) => {
    const formatInstant = createInstantFormatter(date, timeZone);
    return dayDoses.map((dose) => [
      profileName,
      date,
      dose.isAsNeeded ? 'As needed' : dose.time,
      dose.itemName,
      dose.doseText,
      STATUS_WORDING[dose.state],
      isAnswered(dose) && dose.actedAt ? formatInstant(dose.actedAt) : '',
    ]);
  });
  return BYTE_ORDER_MARK + unparse([HEADINGS, ...rows], { escapeFormulae: MISREAD_CELL_PATTERN });
}
