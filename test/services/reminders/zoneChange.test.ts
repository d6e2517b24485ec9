import { MAX_PENDING_NOTIFICATIONS } from '@/domain/reminders/notification';
import { OPEN_APP_IDENTIFIER } from '@/domain/reminders/reminderPlan';
import { toLocalDateTime } from '@/domain/wallClock';
import { loadToday } from '@/services/doses/loadToday';
import { dismissZoneChange } from '@/services/doses/zoneChange';
import { createPhone } from '@/test/support/reminders/createPhone';

const EVENING = '2027-06-07T20:00';

/** Takes the morning dose in New York, then changes zone at the given New York time. */
async function createPhoneInNewZone(departure: string, timeZone: string) {
  const phone = await createPhone();
  await phone.saveItem();
  await phone.takeDose('2027-06-07T08:00');
  phone.advanceTo(departure);
  phone.services.clock.setTimeZone(timeZone);
  await phone.openApp();
  const loadNotice = async () => (await loadToday(phone.services, phone.profile.id)).zoneChange;
  return { phone, loadNotice };
}

test('Today lists the doses that an eastward move put in the past or closer together', async () => {
  const { loadNotice } = await createPhoneInNewZone('2027-06-07T17:00', 'Europe/Stockholm');
  const notice = await loadNotice();

  expect(notice).toMatchObject({ previousTimeZone: 'America/New_York', shiftMinutes: 360 });
  expect(notice?.passedDoses.map(toLocalDateTime)).toEqual([EVENING]);
  expect(notice?.closerDoses.map(toLocalDateTime)).toEqual(['2027-06-08T08:00']);
});

test('a dose put in the past alerts once, right away', async () => {
  const { phone } = await createPhoneInNewZone('2027-06-07T17:00', 'Europe/Stockholm');
  await phone.openAppAt('2027-06-07T23:30');
  phone.advanceTo('2027-06-08T07:00');

  expect(phone.listAlertTimes()).toEqual(['2027-06-07T23:00']);
});

test('a dose put in the past turns missed only after the notice is dismissed', async () => {
  const { phone, loadNotice } = await createPhoneInNewZone('2027-06-07T17:00', 'Europe/Stockholm');
  await phone.openAppAt('2027-06-12T07:00');
  expect((await phone.getEvent(EVENING)).state).toBe('pending');

  await dismissZoneChange(phone.services, phone.profile.id);
  await phone.openApp();
  expect((await phone.getEvent(EVENING)).state).toBe('missed');
  expect(await loadNotice()).toBeNull();
});

test('a dose that alerted before a westward move is offered again but does not alert again', async () => {
  const { phone } = await createPhoneInNewZone('2027-06-07T22:30', 'America/Los_Angeles');
  expect(await phone.getNextDoseTime()).toBe(EVENING);

  phone.advanceTo('2027-06-07T23:00');
  expect(phone.listAlerts()).toHaveLength(1);
});

test('a zone with the same time gives no notice', async () => {
  const { loadNotice } = await createPhoneInNewZone('2027-06-07T17:00', 'America/Toronto');

  expect(await loadNotice()).toBeNull();
});

test('doses put in the past count toward the pending limit', async () => {
  const phone = await createPhone({ hasServerReminders: false });
  for (let index = 0; index < 24; index++) await phone.saveItem({ name: `Item ${index}` });
  phone.services.clock.setTimeZone('Europe/Stockholm');
  await phone.openApp();
  const pending = await phone.services.notifications.listPending();

  expect(pending.length).toBeLessThan(MAX_PENDING_NOTIFICATIONS);
  expect(pending.map(({ identifier }) => identifier)).toContain(OPEN_APP_IDENTIFIER);
});

test('the alert for a dose put in the past says that it is sooner than usual', async () => {
  const { phone } = await createPhoneInNewZone('2027-06-07T15:00', 'Europe/Stockholm');
  phone.advanceTo('2027-06-07T21:01');

  expect(phone.services.notifications.getPresented()).toMatchObject([
    { body: 'Sooner than usual: your time zone changed' },
  ]);
});

test('a dose put in the past is not also the next dose', async () => {
  const { phone } = await createPhoneInNewZone('2027-06-07T15:00', 'Europe/Stockholm');

  expect(await phone.getNextDoseTime()).toBe('2027-06-08T08:00');
});
