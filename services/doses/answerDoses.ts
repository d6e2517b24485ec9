import { deleteEvents, selectEvents } from '@/db/doseEventRepository';
import { selectItem } from '@/db/itemRepository';
import { toDose } from '@/domain/doses/dose';
import {
  type DoseEvent,
  getCurrentState,
  getMsUntilDue,
  isAnswered,
} from '@/domain/doses/doseEvent';
import { toInstant } from '@/domain/wallClock';
import { DescribedError } from '@/services/describeError';

import { changeDoseState } from './changeDoseState';
import { type DoseContext, type DoseServices, writeDoses } from './doseContext';

export type AnswerResult =
  /** `doseIds` holds the doses that changed, for `undoDoses`. It is empty after a repeated tap. */
  | { status: 'recorded'; doseIds: string[] }
  /** A dose is more than 2 hours ahead, and nothing was recorded. Ask, then pass `isEarlyConfirmed`. */
  | { status: 'needsEarlyConfirmation' };

export interface AnswerOptions {
  state: 'taken' | 'skipped';
  isEarlyConfirmed?: boolean;
}

/** Takes or skips one dose, or several at once. Doses that are already answered stay as they are. */
export function answerDoses(
  services: DoseServices,
  doseIds: string[],
  { state, isEarlyConfirmed }: AnswerOptions,
): Promise<AnswerResult> {
  return writeDoses(services, async (context) => {
    const { connection, now } = context;
    const events = (await selectEvents(connection, doseIds)).filter((event) => !isAnswered(event));
    if (!isEarlyConfirmed && events.some((event) => toDose(event, now).isEarly)) {
      return { status: 'needsEarlyConfirmation' };
    }
    for (const event of events)
      await changeDoseState(context, event, { state, actedAt: now.instant });
    return { status: 'recorded', doseIds: events.map(({ id }) => id) };
  });
}

async function undoAnswer(context: DoseContext, event: DoseEvent): Promise<void> {
  const reopened: DoseEvent = { ...event, state: event.snoozeCount > 0 ? 'notYet' : 'pending' };
  const isDeletedItem = (await selectItem(context.connection, event.itemId))?.archived;
  // A deleted item can have no open dose, since nothing would remind of it.
  const state = isDeletedItem ? 'missed' : getCurrentState(reopened, context.now);
  const isRemoved = event.isAsNeeded || (isDeletedItem && getMsUntilDue(event, context.now) > 0);

  await changeDoseState(context, event, { state, actedAt: null });
  if (isRemoved) await deleteEvents(context.connection, [event.id]);
}

/** Returns taken or skipped doses to unanswered, and removes logged as-needed doses. */
export function undoDoses(services: DoseServices, doseIds: string[]): Promise<void> {
  return writeDoses(services, async (context) => {
    const events = await selectEvents(context.connection, doseIds);
    for (const event of events.filter(isAnswered)) await undoAnswer(context, event);
  });
}

export type DoseCorrection = { state: 'taken'; takenAt: Date } | { state: 'skipped' | 'missed' };

export function checkNotInFuture({ now }: DoseContext, instant: Date): void {
  if (instant <= now.instant) return;
  throw new DescribedError({
    title: 'That time hasn’t come yet',
    message: 'Choose a time that is not later than now.',
  });
}

/** Sets any past dose's state. `resolveTakenAt` turns a picked time into `takenAt`. */
export function correctDose(
  services: DoseServices,
  doseId: string,
  correction: DoseCorrection,
): Promise<void> {
  return writeDoses(services, async (context) => {
    const [event] = await selectEvents(context.connection, [doseId]);
    if (!event) {
      throw new DescribedError({
        title: 'This dose was removed',
        message: 'Its schedule has changed.',
      });
    }
    const actedAt = correction.state === 'taken' ? correction.takenAt : context.now.instant;
    checkNotInFuture(context, actedAt);
    if (correction.state === 'missed')
      checkNotInFuture(context, toInstant(event, context.now.timeZone));
    await changeDoseState(context, event, { state: correction.state, actedAt });
  });
}
