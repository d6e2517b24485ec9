import { isAnswered, isOpen } from '@/domain/doses/doseEvent';
import type { Item } from '@/domain/items/item';
import { addDays, MINUTE_MS, toWallClock } from '@/domain/wallClock';
import { answerDoses, undoDoses } from '@/services/doses/answerDoses';
import { deleteItem } from '@/services/items/deleteItem';
import { loadItems } from '@/services/items/loadItems';
import { handleResponse } from '@/services/reminders/handleResponse';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';

import type { Phone } from './createPhone';
import type { ScheduleChoice, Step } from './simulationSteps';

const pick = <Element>(elements: Element[], index: number): Element | undefined =>
  elements[index % elements.length];

export function saveChoice(phone: Phone, choice: ScheduleChoice, existing?: Item) {
  const { course, courseLength, ...fields } = choice;
  const { clock } = phone.services;
  const today = toWallClock(clock.getNow(), clock.getTimeZone()).date;
  const details = {
    ...fields,
    courseStart: course !== 'none' || fields.intervalDays ? today : null,
    courseEnd: course === 'dated' ? addDays(today, courseLength) : null,
    courseDoseCount: course === 'counted' ? courseLength : null,
  };
  const pastDoseChoice = courseLength % 2 === 0 ? 'taken' : 'startWithNext';
  const droppedDoseChoice = courseLength % 3 === 0 ? 'remove' : 'keep';
  return phone.saveItem(details, { itemId: existing?.id, pastDoseChoice, droppedDoseChoice });
}

/** Applies a step that happens with the app running. */
export async function runStep(phone: Phone, step: Exclude<Step, { type: 'wait' }>): Promise<void> {
  const { services } = phone;
  const { clock, database, network } = services;
  const pickItem = async (index: number) =>
    pick(await loadItems(services, phone.profile.id), index);

  if (step.type === 'changeZone') clock.setTimeZone(step.timeZone);
  if (step.type === 'changeClock')
    clock.setNow(new Date(+clock.getNow() + step.minutes * MINUTE_MS));
  if (step.type === 'setOnline') network.setIsOnline(step.isOnline);
  if (step.type === 'restart') {
    // A new database object stands for a new process: it has none of the in-memory state.
    services.database = { ...database };
  }
  if (step.type === 'respond') {
    const alert = pick(phone.listAlerts().slice(-4), step.index);
    if (alert)
      await handleResponse(services, {
        ...alert,
        action: step.action,
        deliveryTimestamp: alert.timestamp,
      });
  }
  await reconcileReminders(services, step.type === 'restart' ? 'resume' : 'clock');

  if (step.type === 'addItem') await saveChoice(phone, step.schedule);
  if (step.type === 'editItem') await saveChoice(phone, step.schedule, await pickItem(step.index));
  if (step.type === 'deleteItem') {
    const item = await pickItem(step.index);
    if (item) await deleteItem(services, item.id);
  }
  if (step.type === 'answer') {
    // Today's and tomorrow's doses can lie beyond the phone's window in a large regimen.
    const event = pick((await phone.listEvents()).filter(isOpen).slice(0, 55), step.index);
    if (event)
      await answerDoses(services, [event.id], { state: step.state, isEarlyConfirmed: true });
  }
  if (step.type === 'undo') {
    const event = pick((await phone.listEvents()).filter(isAnswered).slice(-3), step.index);
    if (event) await undoDoses(services, [event.id]);
  }
  await phone.reconcileAfterWrite();
}
