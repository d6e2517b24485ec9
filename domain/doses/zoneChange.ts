import { type Moment, toMoment } from '@/domain/wallClock';

import {
  type DoseEvent,
  getMsUntilDue,
  isAnswered,
  isOpen,
  isOverdue,
  type ZoneChangeEffect,
} from './doseEvent';

/**
 * Returns the effect, by event id, that a move from `previousTimeZone` has on one item's events.
 * `events` is in time order and includes the item's recent answered events.
 */
export function findZoneChangeEffects(
  events: DoseEvent[],
  previousTimeZone: string,
  now: Moment,
): Map<string, ZoneChangeEffect> {
  const before = toMoment(now.instant, previousTimeZone);
  const effects = new Map<string, ZoneChangeEffect>();
  const nextEvent = events.find((event) => isOpen(event) && getMsUntilDue(event, now) > 0);

  for (const event of events.filter((candidate) => !isAnswered(candidate))) {
    const msUntilDue = getMsUntilDue(event, now);
    const previousMsUntilDue = getMsUntilDue(event, before);
    const isEarlier = msUntilDue < previousMsUntilDue;

    if (msUntilDue > 0 && previousMsUntilDue <= 0) {
      effects.set(event.id, 'postponed');
    } else if (isEarlier && msUntilDue <= 0 && isOpen(event) && !isOverdue(event, before)) {
      effects.set(event.id, 'passed');
    } else if (isEarlier && event === nextEvent && event !== events[0]) {
      effects.set(event.id, event.zoneChangeEffect === 'postponed' ? 'postponed' : 'closer');
    }
  }
  return effects;
}
