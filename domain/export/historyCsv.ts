import { unparse } from 'papaparse';

import {
  compareByTime,
  type DoseEvent,
  type DoseState,
  isAnswered,
} from '@/domain/doses/doseEvent';
import { addDays, DAY_MS, type LocalDate, toInstant, toWallClock } from '@/domain/wallClock';

/** Without it, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Cells that a spreadsheet would run as a formula, or turn into a date as it does "1/2" and "1-1-1". */
const MISREAD_CELL_PATTERN = /^[=+\-@\t\r＝＋－＠]|^\d{1,2}(?: ?[-/] ?\d{1,4}){1,2}$/;

const HEADINGS = ['Person', 'Date', 'Scheduled time', 'Medicine', 'Dose', 'Status', 'Recorded at'];

const STATUS_WORDING: Record<DoseState, string> = {
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
  pending: 'Due',
  notYet: 'Due',
};

/** Avoids a slow Intl call for each row when `instant` is on `date` and that day has 24 hours. */
function formatInstant(instant: Date, date: LocalDate, timeZone: string): string {
  const dayStart = +toInstant({ date, time: '00:00' }, timeZone);
  const dayEnd = +toInstant({ date: addDays(date, 1), time: '00:00' }, timeZone);
  if (dayEnd - dayStart === DAY_MS && dayStart <= +instant && +instant < dayEnd) {
    return `${date} ${new Date(+instant - dayStart).toISOString().slice(11, 16)}`;
  }
  const wallClock = toWallClock(instant, timeZone);
  return `${wallClock.date} ${wallClock.time}`;
}

/** One row for each dose, oldest first. "Recorded at" is in `timeZone`. */
export function createHistoryCsv(
  profileName: string,
  doses: DoseEvent[],
  timeZone: string,
): string {
  const rows = [...doses]
    .sort(compareByTime)
    .map((dose) => [
      profileName,
      dose.date,
      dose.isAsNeeded ? 'As needed' : dose.time,
      dose.itemName,
      dose.doseText,
      STATUS_WORDING[dose.state],
      isAnswered(dose) && dose.actedAt ? formatInstant(dose.actedAt, dose.date, timeZone) : '',
    ]);
  return BYTE_ORDER_MARK + unparse([HEADINGS, ...rows], { escapeFormulae: MISREAD_CELL_PATTERN });
}
