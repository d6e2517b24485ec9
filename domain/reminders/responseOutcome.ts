import {
  type DoseEvent,
  getCurrentState,
  MAX_SNOOZE_COUNT,
  SNOOZE_MS,
} from '@/domain/doses/doseEvent';
import type { Formatter } from '@/domain/formatter';
import { MINUTE_MS, type Moment } from '@/domain/wallClock';

import type { NotificationResponse } from './notification';

export type OutcomeKind =
  | 'taken'
  | 'snoozed'
  | 'snoozeLimitReached'
  | 'opened'
  | 'missed'
  | 'alreadyTaken'
  | 'alreadySkipped'
  | 'removed';

/** What a tap on a reminder did. */
export interface ResponseOutcome {
  kind: OutcomeKind;
  /** Null when `kind` is `removed`. */
  dose: Pick<DoseEvent, 'id' | 'profileId' | 'itemName' | 'date' | 'time'> | null;
  timestamp: number;
}

export function getOutcomeKind(
  event: DoseEvent | undefined,
  action: NotificationResponse['action'],
  now: Moment,
): OutcomeKind {
  if (!event) return 'removed';
  const state = getCurrentState(event, now);
  if (state === 'taken') return 'alreadyTaken';
  if (action === 'taken') return 'taken';
  if (state === 'skipped') return 'alreadySkipped';
  if (state === 'missed') return 'missed';
  if (action === 'open') return 'opened';
  return event.snoozeCount < MAX_SNOOZE_COUNT ? 'snoozed' : 'snoozeLimitReached';
}

/** Returns the message for the user, or null when opening the app says enough. */
export function describeOutcome({ kind, dose }: ResponseOutcome, formatter: Formatter) {
  const name = dose && `${dose.itemName} (${formatter.formatTime(dose.time)})`;
  const messages: Record<OutcomeKind, string | null> = {
    taken: `${name} marked as taken.`,
    snoozed: `We’ll remind you about ${name} in ${SNOOZE_MS / MINUTE_MS} minutes.`,
    snoozeLimitReached: `${name} can’t be put off again. Mark it on Today when you take it.`,
    opened: null,
    missed: `${name} is now marked as missed. If you took it, correct it in History.`,
    alreadyTaken: `${name} was already marked as taken.`,
    alreadySkipped: `${name} was already skipped.`,
    removed: 'That reminder is for a dose that was changed or removed. Nothing was recorded.',
  };
  return messages[kind];
}
