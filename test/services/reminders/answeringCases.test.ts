import { resolveTakenAt } from '@/domain/doses/resolveTakenAt';
import { toDoseIdentifier } from '@/domain/reminders/notification';
import { toMoment } from '@/domain/wallClock';
import { answerDoses, correctDose, undoDoses } from '@/services/doses/answerDoses';
import { loadToday } from '@/services/doses/loadToday';
import { deleteItem } from '@/services/items/deleteItem';
import {
  clearResponseOutcome,
  handleResponse,
  loadResponseOutcome,
} from '@/services/reminders/handleResponse';
import { createPhone } from '@/test/support/reminders/createPhone';

const MORNING = '2027-06-07T08:00';
const EVENING = '2027-06-07T20:00';

async function createPhoneAt(local: string) {
  const phone = await createPhone();
  const item = await phone.saveItem();
  phone.advanceTo(local);
  return { phone, item, services: phone.services };
}

describe('answering a reminder', () => {
  test('case 13: a dose taken early does not alert', async () => {
    const { phone } = await createPhoneAt('2027-06-07T07:55');
    await phone.takeDose(MORNING);
    phone.advanceTo('2027-06-07T09:00');

    expect(phone.listAlerts()).toEqual([]);
    expect(await phone.getNextDoseTime()).toBe(EVENING);
  });

  test('case 14: of two items at one time, only the snoozed one returns', async () => {
    const phone = await createPhone();
    const itemA = await phone.saveItem();
    const itemB = await phone.saveItem({ name: 'B' });
    phone.advanceTo(MORNING);
    await phone.respond(itemA.id, MORNING, 'taken');
    await phone.respond(itemB.id, MORNING, 'notYet');
    phone.advanceTo('2027-06-07T09:00');

    expect(phone.listAlertTimes(itemA.id)).toEqual([MORNING]);
    expect(phone.listAlertTimes(itemB.id)).toEqual([MORNING, '2027-06-07T08:10']);
  });

  test('case 15: there are three snoozes, and the dose is missed at 10:00', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    for (const time of ['08:10', '08:20', '08:30']) {
      await phone.respond(item.id, MORNING, 'notYet');
      phone.advanceTo(`2027-06-07T${time}`);
    }
    expect(services.notifications.getPresented()).toMatchObject([
      { category: 'doseWithoutSnooze' },
    ]);

    await phone.respond(item.id, MORNING, 'notYet');
    await phone.openAppAt('2027-06-07T09:59');
    expect(await phone.getEvent(MORNING)).toMatchObject({ state: 'notYet', snoozeCount: 3 });

    await phone.openAppAt('2027-06-07T10:00');
    expect((await phone.getEvent(MORNING)).state).toBe('missed');
    expect(phone.listAlertTimes().map((local) => local.slice(11))).toEqual([
      '08:00',
      '08:10',
      '08:20',
      '08:30',
    ]);
  });

  test('case 16: a dismissed notification leaves the dose pending', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    await services.notifications.dismiss(toDoseIdentifier(item.id, MORNING));
    await phone.openAppAt('2027-06-07T09:10');
    expect(await phone.getEvent(MORNING)).toMatchObject({ state: 'pending', snoozeCount: 0 });

    await phone.takeDose(MORNING);
    expect((await phone.getEvent(MORNING)).actedAt).toEqual(phone.parseInstant('2027-06-07T09:10'));
  });

  test('case 17: undo makes the dose next again', async () => {
    const { phone, services } = await createPhoneAt('2027-06-07T08:01');
    const doseId = await phone.takeDose(MORNING);
    expect(await phone.getNextDoseTime()).toBe(EVENING);

    await undoDoses(services, [doseId]);
    expect(await phone.getEvent(MORNING)).toMatchObject({ state: 'pending', actedAt: null });
    expect(await phone.getNextDoseTime()).toBe(MORNING);
  });

  test('case 18: a missed dose can be corrected to taken, with its time', async () => {
    const { phone, services } = await createPhoneAt('2027-06-07T17:00');
    await phone.openApp();
    const missed = await phone.getEvent(MORNING);
    const now = toMoment(services.clock.getNow(), services.clock.getTimeZone());
    await correctDose(services, missed.id, {
      state: 'taken',
      takenAt: resolveTakenAt(missed, '08:05', now),
    });

    expect(missed.state).toBe('missed');
    expect(await phone.getEvent(MORNING)).toMatchObject({
      state: 'taken',
      actedAt: phone.parseInstant('2027-06-07T08:05'),
    });
    expect((await phone.getEvent(EVENING)).state).toBe('pending');
  });

  test('case 19: a second tap does not record tomorrow’s dose', async () => {
    const { phone, services } = await createPhoneAt(EVENING);
    await phone.takeDose(EVENING);
    const [nextDose] = (await loadToday(services, phone.profile.id)).nextDoses;
    const result = await answerDoses(services, [nextDose.id], { state: 'taken' });

    expect(nextDose).toMatchObject({ date: '2027-06-08', time: '08:00', isEarly: true });
    expect(result).toEqual({ status: 'needsEarlyConfirmation' });
    expect((await phone.getEvent('2027-06-08T08:00')).state).toBe('pending');
  });

  test('answering in the app removes the notification from the screen', async () => {
    const { phone, services } = await createPhoneAt(MORNING);
    await phone.takeDose(MORNING);

    expect(services.notifications.getPresented()).toEqual([]);
  });

  test('undoing an early dose brings its alert back', async () => {
    const { phone, services } = await createPhoneAt('2027-06-07T07:30');
    await undoDoses(services, [await phone.takeDose(MORNING)]);
    await phone.reconcileAfterWrite();
    phone.advanceTo('2027-06-07T09:00');

    expect(phone.listAlertTimes()).toEqual([MORNING]);
  });

  test('a snooze granted just before the dose turns missed still alerts', async () => {
    const { phone, item } = await createPhoneAt('2027-06-07T09:55');
    await phone.respond(item.id, MORNING, 'notYet');
    await phone.openAppAt('2027-06-07T10:01');
    phone.advanceTo('2027-06-07T11:00');

    expect(phone.listAlertTimes()).toEqual([MORNING, '2027-06-07T10:05']);
  });

  test('"Not yet" on a missed dose says that no reminder will follow', async () => {
    const { phone, item, services } = await createPhoneAt('2027-06-07T11:00');
    await phone.respond(item.id, MORNING, 'notYet');
    phone.advanceTo('2027-06-07T11:30');

    expect(services.notifications.getPresented()).toMatchObject([
      { title: 'No more reminders for this dose' },
    ]);
  });

  test('"I took it" on a missed dose records it', async () => {
    const { phone, item } = await createPhoneAt('2027-06-07T11:00');
    await phone.respond(item.id, MORNING, 'taken');

    expect((await phone.getEvent(MORNING)).state).toBe('taken');
  });
});

describe('repeated responses', () => {
  test('a snooze that reaches the task and the listener counts once', async () => {
    const { phone, item } = await createPhoneAt(MORNING);
    await Promise.all([
      phone.respond(item.id, MORNING, 'notYet'),
      phone.respond(item.id, MORNING, 'notYet'),
    ]);

    expect((await phone.getEvent(MORNING)).snoozeCount).toBe(1);
  });

  test('a replayed snooze does not dismiss the alert that followed it', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    const response = {
      identifier: toDoseIdentifier(item.id, MORNING),
      action: 'notYet' as const,
      deliveryTimestamp: 1,
    };
    await handleResponse(services, response);
    phone.advanceTo('2027-06-07T08:11');
    await handleResponse(services, response);

    expect(services.notifications.getPresented()).toHaveLength(1);
  });

  test('a replayed "I took it" does not reverse an undo', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    await phone.respond(item.id, MORNING, 'taken');
    await undoDoses(services, [(await phone.getEvent(MORNING)).id]);
    await phone.respond(item.id, MORNING, 'taken');

    expect((await phone.getEvent(MORNING)).state).toBe('pending');
  });
});

describe('response outcomes', () => {
  test('a stale alert says that the dose was already taken and keeps its time', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    await phone.takeDose(MORNING);
    phone.advanceTo('2027-06-07T08:30');
    await phone.respond(item.id, MORNING, 'taken');

    expect(await loadResponseOutcome(services)).toMatchObject({
      kind: 'alreadyTaken',
      dose: { itemName: 'A' },
    });
    expect((await phone.getEvent(MORNING)).actedAt).toEqual(phone.parseInstant(MORNING));
  });

  test('a stale alert for a deleted item says that it was removed', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    await deleteItem(services, item.id);
    await phone.respond(item.id, MORNING, 'open');

    expect(await loadResponseOutcome(services)).toMatchObject({ kind: 'removed', dose: null });
  });

  test('an outcome is gone once cleared', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    await phone.respond(item.id, MORNING, 'taken');
    await clearResponseOutcome(services);

    expect(await loadResponseOutcome(services)).toBeNull();
  });

  test('a background action is not reported when the app opens later', async () => {
    const { phone, item, services } = await createPhoneAt(MORNING);
    await phone.respond(item.id, MORNING, 'taken');
    phone.advanceTo('2027-06-07T08:05');

    expect(await loadResponseOutcome(services)).toBeNull();
  });
});
