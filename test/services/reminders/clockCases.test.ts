import { getFormatter } from '@/domain/formatter';
import { describeSchedule } from '@/domain/items/describeSchedule';
import { toLocalDateTime } from '@/domain/wallClock';
import { loadDay } from '@/services/doses/loadDay';
import { loadHistoryPage } from '@/services/doses/loadHistory';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';

const listAlertInstants = (phone: Phone) =>
  phone.listAlerts().map(({ timestamp }) => new Date(timestamp).toISOString().slice(0, 16));

describe('clock and time zone', () => {
  test.each([
    ['2027-03-10', '2027-03-15', ['2027-03-13T13:00', '2027-03-14T12:00']],
    ['2027-11-03', '2027-11-08', ['2027-11-06T12:00', '2027-11-07T13:00']],
  ])(
    'case 1: 08:00 stays 08:00 across the daylight saving change after %s',
    async (start, end, instants) => {
      const phone = await createPhone({ now: `${start}T07:00` });
      await phone.saveItem({ times: ['08:00'] });
      phone.advanceTo(`${end}T07:00`);

      expect(listAlertInstants(phone).slice(-2)).toEqual(instants);
      expect(new Set((await phone.listEvents()).map(({ time }) => time))).toEqual(
        new Set(['08:00']),
      );
    },
  );

  test('case 2: after travel the evening dose follows the new zone and the morning stays taken', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    phone.advanceTo('2027-06-07T08:00');
    await phone.takeDose('2027-06-07T08:00');
    phone.advanceTo(new Date('2027-06-07T13:00Z'));
    phone.services.clock.setTimeZone('America/Los_Angeles');
    await phone.openApp();
    phone.advanceTo('2027-06-07T23:00');

    expect(listAlertInstants(phone)).toEqual(['2027-06-07T12:00', '2027-06-08T03:00']);
    expect(phone.server.getRegistration()?.timeZone).toBe('America/Los_Angeles');
    expect(await phone.listTimesOn('2027-06-07')).toEqual(['08:00', '20:00']);
    expect((await phone.getEvent('2027-06-07T08:00')).state).toBe('taken');
  });

  test('case 3: 08:00 in Stockholm reads 8:00 everywhere and fires at 06:00 UTC', async () => {
    const phone = await createPhone({ timeZone: 'Europe/Stockholm' });
    const item = await phone.saveItem({ times: ['08:00'] });
    phone.advanceTo('2027-06-07T09:00');
    const formatter = getFormatter(phone.services.clock.getDisplayPreferences());

    expect(listAlertInstants(phone)).toEqual(['2027-06-07T06:00']);
    expect(phone.services.notifications.getPresented()[0].title).toMatch(/^A due 8:00\sAM$/);
    expect(describeSchedule(item, formatter)).toMatch(/^Every day at 8:00\sAM$/);
    expect(await phone.getNextDoseTime()).toBe('2027-06-07T08:00');
    expect(phone.server.getRegistration()).toMatchObject({
      timeZone: 'Europe/Stockholm',
      items: [{ times: ['08:00'] }],
    });
  });

  test('case 4: a dose confirmed after midnight belongs to the day before', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem({ times: ['23:30'] });
    phone.advanceTo('2027-06-08T00:20');
    await phone.respond(item.id, '2027-06-07T23:30', 'taken');
    phone.advanceTo('2027-06-08T23:45');

    expect(await phone.getEvent('2027-06-07T23:30')).toMatchObject({
      state: 'taken',
      actedAt: phone.parseInstant('2027-06-08T00:20'),
    });
    expect((await phone.getEvent('2027-06-08T23:30')).state).toBe('pending');
    expect(phone.listAlertTimes()).toEqual(['2027-06-07T23:30', '2027-06-08T23:30']);
  });

  test('case 5: times at the day boundary stay on their weekday', async () => {
    const phone = await createPhone();
    await phone.saveItem({ times: ['23:59', '00:00', '01:30'], daysOfWeek: [2] });
    const tuesday = await loadDay(phone.services, phone.profile.id, '2027-06-08');

    expect(tuesday.periods.flatMap(({ doses }) => doses.map(({ time }) => time))).toEqual([
      '00:00',
      '01:30',
      '23:59',
    ]);
    expect(await phone.listTimesOn('2027-06-07')).toEqual([]);
    expect(await phone.listTimesOn('2027-06-09')).toEqual([]);
  });

  test('a time that daylight saving skips alerts once, at the next valid minute', async () => {
    const phone = await createPhone({ now: '2027-03-13T12:00' });
    await phone.saveItem({ times: ['02:30'] });
    phone.advanceTo('2027-03-14T12:00');

    expect(phone.listAlertTimes()).toEqual(['2027-03-14T03:00']);
  });

  test('a time that daylight saving repeats alerts once', async () => {
    const phone = await createPhone({ now: '2027-11-06T12:00' });
    await phone.saveItem({ times: ['01:30'] });
    phone.advanceTo(new Date('2027-11-07T01:10:00-05:00'));
    await phone.openApp();
    phone.advanceTo('2027-11-07T12:00');

    expect(listAlertInstants(phone)).toEqual(['2027-11-07T05:30']);
  });

  test('doses marked missed by a wrong clock are open again once it is corrected', async () => {
    const phone = await createPhone({ hasServerReminders: false });
    await phone.saveItem();
    await phone.openAppAt('2027-07-20T07:00');
    await phone.openAppAt('2027-06-07T07:05');

    const events = await phone.listEvents();
    expect(events.map(({ state }) => state)).toEqual(Array(28).fill('pending'));
  });

  test('an item saved under a wrong clock has doses once it is corrected', async () => {
    const phone = await createPhone({ now: '2028-06-07T07:00', hasServerReminders: false });
    await phone.saveItem();
    await phone.openAppAt('2027-06-07T07:00');

    expect(await phone.getNextDoseTime()).toBe('2027-06-07T08:00');
  });
});

describe('phone off or app unused', () => {
  test('case 6: after a reboot the dose is still offered and the next one alerts', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    phone.advanceTo('2027-06-07T08:15');
    // A reboot clears the screen; the OS restores pending notifications.
    const [identifier] = await phone.services.notifications.listPresented();
    await phone.services.notifications.dismiss(identifier);

    expect(await phone.getNextDoseTime()).toBe('2027-06-07T08:00');
    phone.advanceTo('2027-06-07T21:00');
    expect(phone.listAlertTimes(item.id)).toEqual(['2027-06-07T08:00', '2027-06-07T20:00']);
  });

  test.each([
    ['09:00', 'pending', '08:00'],
    ['10:01', 'missed', '20:00'],
  ])(
    'case 7: first opened at %s, the 08:00 dose is %s and %s is next',
    async (openedAt, state, nextTime) => {
      const phone = await createPhone();
      await phone.saveItem();
      await phone.openAppAt(`2027-06-07T${openedAt}`);

      expect((await phone.getEvent('2027-06-07T08:00')).state).toBe(state);
      expect(await phone.getNextDoseTime()).toBe(`2027-06-07T${nextTime}`);
    },
  );

  test('case 8: days without use leave missed doses and raise no old notification', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    await phone.openAppAt('2027-06-11T07:00');
    phone.advanceTo('2027-06-11T07:59');
    const { days } = await loadHistoryPage(phone.services, { profileId: phone.profile.id });

    expect(days.flatMap(({ doses }) => doses.map(({ state }) => state))).toEqual(
      Array(8).fill('missed'),
    );
    expect(await phone.getNextDoseTime()).toBe('2027-06-11T08:00');
    expect(phone.listAlerts()).toHaveLength(8);
    expect(phone.services.notifications.getPresented()).toEqual([]);
    expect((await phone.listEvents()).map(toLocalDateTime).at(-1)).toBe('2027-06-24T20:00');
  });

  test('an absence longer than the stored events leaves no day out of the history', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    await phone.openAppAt('2027-07-07T07:00');

    expect((await phone.listEvents()).filter(({ state }) => state === 'missed')).toHaveLength(60);
  });
});
