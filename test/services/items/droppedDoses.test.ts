import { saveItem } from '@/services/items/saveItem';
import { createPhone, ITEM_A } from '@/test/support/reminders/createPhone';

const EARLIER_EVENING = { times: ['08:00', '19:00'] };

/** Item A at 19:30, with its morning dose taken. */
async function createEveningPhone() {
  const phone = await createPhone();
  const { id: itemId } = await phone.saveItem();
  await phone.takeDose('2027-06-07T08:00');
  await phone.openAppAt('2027-06-07T19:30');
  const requestEdit = (times: string[]) =>
    saveItem(phone.services, {
      profileId: phone.profile.id,
      itemId,
      details: { ...ITEM_A, times },
    });
  return { phone, itemId, requestEdit };
}

test('moving today’s dose to a time that has passed saves nothing without a choice', async () => {
  const { phone, requestEdit } = await createEveningPhone();

  expect(await requestEdit(EARLIER_EVENING.times)).toMatchObject({
    status: 'needsDroppedDoseChoice',
    droppedDoses: [{ date: '2027-06-07', time: '20:00' }],
  });
  expect(await phone.listTimesOn('2027-06-08')).toEqual(['08:00', '20:00']);
});

test('a kept dose alerts at its old time, and the new time starts tomorrow', async () => {
  const { phone, itemId } = await createEveningPhone();
  await phone.saveItem(EARLIER_EVENING, { itemId, droppedDoseChoice: 'keep' });
  await phone.openAppAt('2027-06-07T19:45');
  phone.advanceTo('2027-06-08T23:00');

  expect(phone.listAlertTimes()).toEqual([
    '2027-06-07T20:00',
    '2027-06-08T08:00',
    '2027-06-08T19:00',
  ]);
});

test('a kept dose survives a later edit of the notes', async () => {
  const { phone, itemId } = await createEveningPhone();
  await phone.saveItem(EARLIER_EVENING, { itemId, droppedDoseChoice: 'keep' });
  await phone.saveItem({ ...EARLIER_EVENING, notes: 'With food' }, { itemId });

  expect(await phone.listTimesOn('2027-06-07')).toEqual(['08:00', '20:00']);
});

test('a removed dose does not alert', async () => {
  const { phone, itemId } = await createEveningPhone();
  await phone.saveItem(EARLIER_EVENING, { itemId, droppedDoseChoice: 'remove' });
  phone.advanceTo('2027-06-07T23:00');

  expect(phone.listAlertTimes()).toEqual([]);
});

test.each([
  ['a later time', ['08:00', '21:00']],
  ['a removed time', ['08:00']],
  ['an earlier time of an answered dose', ['07:00', '20:00']],
])('%s needs no choice', async (_, times) => {
  const { requestEdit } = await createEveningPhone();

  expect((await requestEdit(times)).status).toBe('saved');
});
