import type { LocalDate, LocalTime, Moment } from '@/domain/wallClock';

import {
  type DoseEvent,
  type DoseState,
  EARLY_BEFORE_MS,
  getCurrentState,
  getMsUntilDue,
  isOpen,
} from './doseEvent';

/** An event as screens show it at one moment. */
export interface Dose extends DoseEvent {
  /** Its time has come and it is not yet answered or missed. */
  isDue: boolean;
  /** More than 2 hours ahead, so recording it needs the user's confirmation. */
  isEarly: boolean;
  /** Beyond the stored events. It has no row yet and cannot be answered. */
  isProjected: boolean;
}

export function toDose(event: DoseEvent, now: Moment): Dose {
  const state = getCurrentState(event, now);
  const msUntilDue = getMsUntilDue(event, now);
  return {
    ...event,
    state,
    isDue: isOpen({ state }) && msUntilDue <= 0,
    isEarly: isOpen({ state }) && msUntilDue > EARLY_BEFORE_MS,
    isProjected: false,
  };
}

/** A later day's dose is answered only from the next-dose card or its sheet. */
export function canTakeFromList(dose: Dose, today: LocalDate): boolean {
  return isOpen(dose) && dose.date <= today;
}

export type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

/** Periods follow each other within one date, so `night` is the hours after midnight. */
export function getDayPeriod(time: LocalTime): DayPeriod {
  if (time < '04:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/**
 * `upcoming`: doses are still open and none was missed. `complete`: all were taken.
 * `partial`: some were taken and some not. `missed`: none was taken and some were missed.
 * `skipped`: all were skipped.
 */
export type DayStatus = 'upcoming' | 'complete' | 'partial' | 'missed' | 'skipped';

export interface DaySummary {
  date: LocalDate;
  status: DayStatus;
  takenCount: number;
  doseCount: number;
}

function getDayStatus(states: DoseState[]): DayStatus {
  if (states.includes('missed')) return states.includes('taken') ? 'partial' : 'missed';
  if (states.some((state) => isOpen({ state }))) return 'upcoming';
  if (!states.includes('skipped')) return 'complete';
  return states.includes('taken') ? 'partial' : 'skipped';
}

/** Counts scheduled doses only. Returns null for a day without any. */
export function summarizeDay(date: LocalDate, doses: Dose[]): DaySummary | null {
  const states = doses.filter((dose) => !dose.isAsNeeded).map((dose) => dose.state);
  if (states.length === 0) return null;
  const takenCount = states.filter((state) => state === 'taken').length;
  return { date, status: getDayStatus(states), takenCount, doseCount: states.length };
}
