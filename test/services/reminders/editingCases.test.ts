import { toLocalDateTime } from '@/domain/wallClock';
import { loadHistoryPage } from '@/services/doses/loadHistory';
import { deleteItem, restoreItem } from '@/services/items/deleteItem';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';

const listRegisteredNames = (phone: Phone) =>
  phone.server.getRegistration()?.items.map(({ itemName }) => itemName) ?? [];

describe('editing, ending and deleting', () => {
  test('case 9: a changed time alerts once and leaves the taken dose alone', async () => {
    const phone = await createPhone();
    const { id: itemId } = await phone.saveItem();
    phone.advanceTo('2027-06-07T08:00');
    await phone.takeDose('2027-06-07T08:00');
    const morning = await phone.getEvent('2027-06-07T08:00');
    phone.advanceTo('2027-06-07T10:00');
    await phone.saveItem({ times: ['08:00', '21:00'] }, { itemId });
    phone.advanceTo('2027-06-07T23:00');

    expect(phone.listAlertTimes()).toEqual(['2027-06-07T08:00', '2027-06-07T21:00']);
    expect(await phone.getEvent('2027-06-07T08:00')).toEqual(morning);
  });

  test('case 10: an item with reminders off is silent everywhere and stays on Today', async () => {
    const phone = await createPhone();
    const itemA = await phone.saveItem();
    const itemB = await phone.saveItem({ name: 'B' });
    phone.advanceTo('2027-06-07T10:00');
    await phone.saveItem({ remindersOn: false }, { itemId: itemA.id });
    phone.advanceTo('2027-06-07T21:00');

    expect(listRegisteredNames(phone)).toEqual(['B']);
    expect(phone.listAlertTimes(itemA.id)).toEqual(['2027-06-07T08:00']);
    expect(phone.listAlertTimes(itemB.id)).toEqual(['2027-06-07T08:00', '2027-06-07T20:00']);
    expect((await phone.getEvent('2027-06-07T20:00', itemA.id)).state).toBe('pending');
  });

  test('case 11: a deleted item stops alerting, even when snoozed, and keeps its history', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    phone.advanceTo('2027-06-07T08:00');
    await phone.takeDose('2027-06-07T08:00');
    phone.advanceTo('2027-06-07T20:00');
    await phone.respond(item.id, '2027-06-07T20:00', 'notYet');
    phone.advanceTo('2027-06-07T20:05');
    await deleteItem(phone.services, item.id);
    await phone.reconcileAfterWrite();
    phone.advanceTo('2027-07-07T00:00');
    const { days } = await loadHistoryPage(phone.services, { profileId: phone.profile.id });

    expect(phone.listAlertTimes()).toEqual(['2027-06-07T08:00', '2027-06-07T20:00']);
    expect(listRegisteredNames(phone)).toEqual([]);
    expect(days).toMatchObject([{ doses: [{ itemName: 'A', state: 'taken' }] }]);
  });

  test('undoing a deletion restores the snooze and the later reminders', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    phone.advanceTo('2027-06-07T08:00');
    await phone.respond(item.id, '2027-06-07T08:00', 'notYet');
    const deletion = await deleteItem(phone.services, item.id);
    await phone.reconcileAfterWrite();
    await restoreItem(phone.services, deletion);
    await phone.reconcileAfterWrite();
    phone.advanceTo('2027-06-07T21:00');

    expect(phone.listAlertTimes()).toEqual([
      '2027-06-07T08:00',
      '2027-06-07T08:10',
      '2027-06-07T20:00',
    ]);
  });

  test('case 12: a 5-day course has exactly 10 events and 10 alerts', async () => {
    const phone = await createPhone();
    await phone.saveItem({ courseStart: '2027-06-07', courseEnd: '2027-06-11' });
    await phone.openAppAt('2027-06-30T07:00');
    const times = (await phone.listEvents()).map(toLocalDateTime);

    expect(times).toHaveLength(10);
    expect(times.at(-1)).toBe('2027-06-11T20:00');
    expect(phone.listAlertTimes()).toEqual(times);
  });

  test('case 12: ending a course today leaves 20:00 as its last event', async () => {
    const phone = await createPhone();
    const { id: itemId } = await phone.saveItem({
      courseStart: '2027-06-07',
      courseEnd: '2027-06-11',
    });
    phone.advanceTo('2027-06-07T10:00');
    await phone.saveItem({ courseStart: '2027-06-07', courseEnd: '2027-06-07' }, { itemId });

    expect((await phone.listEvents()).map(toLocalDateTime)).toEqual([
      '2027-06-07T08:00',
      '2027-06-07T20:00',
    ]);
  });

  test.each([
    [
      ['09:00', '20:00'],
      ['08:00', '20:00'],
    ],
    [['21:00'], ['08:00']],
    [
      ['08:00', '14:00', '20:00'],
      ['08:00', '14:00', '20:00'],
    ],
  ])(
    'a taken 08:00 dose counts toward its day when the times become %j',
    async (times, expected) => {
      const phone = await createPhone();
      const { id: itemId } = await phone.saveItem();
      phone.advanceTo('2027-06-07T08:30');
      await phone.takeDose('2027-06-07T08:00');
      await phone.saveItem({ times }, { itemId });
      await phone.openApp();

      expect(await phone.listTimesOn('2027-06-07')).toEqual(expected);
      expect(await phone.listTimesOn('2027-06-08')).toEqual(times);
    },
  );

  test('an unanswered 08:00 dose moves to its new time instead of being doubled', async () => {
    const phone = await createPhone();
    const { id: itemId } = await phone.saveItem();
    phone.advanceTo('2027-06-07T08:30');
    await phone.saveItem({ times: ['09:00', '20:00'] }, { itemId });

    expect(await phone.listTimesOn('2027-06-07')).toEqual(['09:00', '20:00']);
  });

  test('removing a time keeps that day’s missed dose in the history', async () => {
    const phone = await createPhone();
    const { id: itemId } = await phone.saveItem();
    await phone.openAppAt('2027-06-07T12:00');
    await phone.saveItem({ times: ['20:00'] }, { itemId });

    expect(await phone.listTimesOn('2027-06-07')).toEqual(['08:00', '20:00']);
  });

  test('a new name and dose apply to open doses only', async () => {
    const phone = await createPhone();
    const { id: itemId } = await phone.saveItem({ doseText: '1 tablet' });
    await phone.takeDose('2027-06-07T08:00');
    await phone.saveItem({ name: 'A2', doseText: '2 tablets' }, { itemId });
    phone.advanceTo('2027-06-07T20:00');

    expect(await phone.getEvent('2027-06-07T08:00')).toMatchObject({
      itemName: 'A',
      doseText: '1 tablet',
    });
    expect(phone.services.notifications.getPresented()).toMatchObject([
      { title: expect.stringMatching(/^A2 due/), body: '2 tablets' },
    ]);
  });
});
