import {
  HOUR_MS,
  type LocalDate,
  type LocalTime,
  MINUTE_MS,
  type Moment,
  toInstant,
  type WallClock,
} from '@/domain/wallClock';

export const MISSED_AFTER_MS = 2 * HOUR_MS;
export const EARLY_BEFORE_MS = 2 * HOUR_MS;
export const SNOOZE_MS = 10 * MINUTE_MS;
export const MAX_SNOOZE_COUNT = 3;

export const DOSE_STATES = ['pending', 'taken', 'notYet', 'missed', 'skipped'] as const;
export type DoseState = (typeof DOSE_STATES)[number];
export const OPEN_STATES: DoseState[] = ['pending', 'notYet'];

/**
 * `passed`: moved into the past; it does not turn missed until the user has seen the notice.
 * `closer`: moved closer to the item's previous dose.
 * `postponed`: was already due and moved into the future; it does not alert a second time.
 */
export type ZoneChangeEffect = 'passed' | 'closer' | 'postponed';

/** Identified by item, date and time. Its instant depends on the device's current zone. */
export interface DoseEvent {
  id: string;
  itemId: string;
  profileId: string;
  date: LocalDate;
  time: LocalTime;
  itemName: string;
  doseText: string;
  /** Logged by the user, not scheduled. */
  isAsNeeded: boolean;
  state: DoseState;
  /** On a missed dose, set only when the user confirmed that it was missed. */
  actedAt: Date | null;
  snoozeCount: number;
  snoozedUntil: Date | null;
  /** Whether taking this dose lowered the item's supply, so that an undo restores it. */
  isDeductedFromSupply: boolean;
  /** The notification responses already applied, which the OS can deliver again. */
  responseKeys: string[];
  zoneChangeEffect: ZoneChangeEffect | null;
}

export const PENDING_EVENT_FIELDS = {
  isAsNeeded: false,
  state: 'pending',
  actedAt: null,
  snoozeCount: 0,
  snoozedUntil: null,
  isDeductedFromSupply: false,
  responseKeys: [],
  zoneChangeEffect: null,
} satisfies Partial<DoseEvent>;

export function isOpen({ state }: Pick<DoseEvent, 'state'>): boolean {
  return OPEN_STATES.includes(state);
}

export function isAnswered({ state }: Pick<DoseEvent, 'state'>): boolean {
  return state === 'taken' || state === 'skipped';
}

/** Missed by the clock alone: the user has not said that it was missed. */
export function isUnconfirmedMiss({
  state,
  actedAt,
}: Pick<DoseEvent, 'state' | 'actedAt'>): boolean {
  return state === 'missed' && actedAt === null;
}

export function isSoonerAfterZoneChange({ zoneChangeEffect }: DoseEvent): boolean {
  return zoneChangeEffect === 'passed' || zoneChangeEffect === 'closer';
}

/** Negative once the dose is due. */
export function getMsUntilDue(dose: WallClock, now: Moment): number {
  return toInstant(dose, now.timeZone).getTime() - now.instant.getTime();
}

export function isOverdue(dose: WallClock, now: Moment): boolean {
  return getMsUntilDue(dose, now) <= -MISSED_AFTER_MS;
}

/** Returns the state that the clock implies, which the stored one follows at the next refresh. */
export function getCurrentState(event: DoseEvent, now: Moment): DoseState {
  if (isOpen(event) && event.zoneChangeEffect !== 'passed' && isOverdue(event, now))
    return 'missed';
  // The clock or the zone moved back.
  if (event.state === 'missed' && getMsUntilDue(event, now) > 0) return 'pending';
  return event.state;
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareByTime(first: WallClock, second: WallClock): number {
  return compareStrings(first.date, second.date) || compareStrings(first.time, second.time);
}

/** Avoids localeCompare, which calls native code on Hermes and would run thousands of times. */
export function compareDoses(first: DoseEvent, second: DoseEvent): number {
  return (
    compareByTime(first, second) ||
    compareStrings(first.itemName.toLowerCase(), second.itemName.toLowerCase())
  );
}
