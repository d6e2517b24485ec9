import {
  compareByTime,
  type DoseEvent,
  isOpen,
  isSoonerAfterZoneChange,
  isUnconfirmedMiss,
  MAX_SNOOZE_COUNT,
  SNOOZE_MS,
} from '@/domain/doses/doseEvent';
import type { ScheduleState } from '@/domain/doses/projection';
import { formatCount, type Formatter } from '@/domain/formatter';
import { hasReminders, type Item } from '@/domain/items/item';
import { isExistingTime, type Moment, toInstant, toLocalDateTime } from '@/domain/wallClock';

import { type Handover, needsFirstAlert, planDoseWindow } from './doseWindow';
import {
  type LocalNotification,
  MAX_PENDING_NOTIFICATIONS,
  toDoseIdentifier,
} from './notification';

export const OPEN_APP_IDENTIFIER = 'openApp';
export const REFILL_IDENTIFIER_PREFIX = 'refill:';

/** One each for the open-app notice, the lock screen, the test reminder and a refused snooze. */
const RESERVED_COUNT = 4;
const CAPACITY = MAX_PENDING_NOTIFICATIONS - RESERVED_COUNT;
const MAX_REFILL_NOTICE_COUNT = 8;

export interface PlanInput {
  states: ScheduleState<Item>[];
  /** Names by profile id. Empty when there is one profile, whose name would be noise. */
  profileNames: Map<string, string>;
  formatter: Formatter;
  now: Moment;
}

export interface ReminderPlan {
  /** What the OS should hold. */
  upcoming: LocalNotification[];
  /** Alerts that have probably fired. They may stay pending or on screen, but are never added. */
  elapsed: LocalNotification[];
  handovers: Handover[];
}

function toDoseNotification(
  event: DoseEvent,
  { profileNames, formatter, now }: PlanInput,
): LocalNotification {
  const localDateTime = toLocalDateTime(event);
  const dueAt = toInstant(event, now.timeZone);
  const profileName = profileNames.get(event.profileId);
  const details = [
    profileName && `For ${profileName}`,
    event.doseText,
    isSoonerAfterZoneChange(event) && 'Sooner than usual: your time zone changed',
  ].filter(Boolean);
  // The OS cannot match a time that daylight saving skips, so such a dose keeps a fixed instant.
  const followsZone = !event.snoozedUntil && isExistingTime(event, now.timeZone);
  return {
    identifier: toDoseIdentifier(event.itemId, localDateTime),
    title: `${event.itemName} due ${formatter.formatTime(event.time)}`,
    body: details.join(' · ') || 'Did you take it?',
    triggerAt: event.snoozedUntil ?? dueAt,
    category: event.snoozeCount < MAX_SNOOZE_COUNT ? 'dose' : 'doseWithoutSnooze',
    ...(followsZone && { localDateTime }),
  };
}

function toRefillNotification(item: Item, { profileNames }: PlanInput): LocalNotification[] {
  if (!item.refillNoticeAt || !item.remindersOn) return [];
  const profileName = profileNames.get(item.profileId);
  const body = `${formatCount(item.supplyCount ?? 0, 'dose')} left${profileName ? ` for ${profileName}` : ''}.`;
  const identifier = `${REFILL_IDENTIFIER_PREFIX}${item.id}`;
  return [
    { identifier, title: `Time to refill ${item.name}`, body, triggerAt: item.refillNoticeAt },
  ];
}

/** A snooze granted shortly before the dose turned missed still alerts. */
function isAwaitingAnswer(event: DoseEvent, now: Moment): boolean {
  if (isOpen(event)) return true;
  const cutoff = new Date(+now.instant - SNOOZE_MS);
  return isUnconfirmedMiss(event) && event.snoozedUntil !== null && event.snoozedUntil > cutoff;
}

/** Computes every notification from the stored items and events, within the OS's pending limit. */
export function planReminders(input: PlanInput, pendingIdentifiers: Set<string>): ReminderPlan {
  const { now } = input;
  const states = input.states.filter(({ item }) => hasReminders(item));
  const isUpcoming = ({ triggerAt }: LocalNotification) => triggerAt > now.instant;

  const alerted = states
    .flatMap(({ events }) => events)
    .filter((event) => isAwaitingAnswer(event, now) && !needsFirstAlert(event, now));
  const isSnoozed = ({ snoozedUntil }: DoseEvent) =>
    snoozedUntil !== null && snoozedUntil > now.instant;
  const toNotification = (event: DoseEvent) => toDoseNotification(event, input);
  const refills = input.states.flatMap(({ item }) => toRefillNotification(item, input));

  const elapsed = [
    ...alerted.filter((event) => !isSnoozed(event)).map(toNotification),
    ...refills.filter((refill) => !isUpcoming(refill)),
  ];
  const undeliveredCount = elapsed.filter(({ identifier }) =>
    pendingIdentifiers.has(identifier),
  ).length;
  const capacity = Math.max(0, CAPACITY - undeliveredCount);
  const followUps = [
    ...alerted.filter(isSnoozed).map(toNotification),
    ...refills.filter(isUpcoming).slice(0, MAX_REFILL_NOTICE_COUNT),
  ].slice(0, capacity);
  const { localEvents, handovers } = planDoseWindow(states, capacity - followUps.length, now);
  return { upcoming: [...followUps, ...localEvents.map(toNotification)], elapsed, handovers };
}

/** Fires at the first dose that the phone has not scheduled, for when the server will not push it. */
export function planOpenAppNotice(handovers: Handover[], now: Moment): LocalNotification[] {
  const [firstDose] = handovers.map((handover) => handover.firstDose).sort(compareByTime);
  if (!firstDose) return [];
  return [
    {
      identifier: OPEN_APP_IDENTIFIER,
      title: 'A dose is due. Open Doseleaf',
      body: 'Reminders are paused until you open the app.',
      triggerAt: toInstant(firstDose, now.timeZone),
    },
  ];
}
