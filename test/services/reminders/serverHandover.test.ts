import { profiles } from '@/db/schema/profiles';
import { toEntryId } from '@/domain/reminders/notification';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';
import {
  deleteServerReminderData,
  loadReminderStatus,
  setServerReminders,
  turnOffServerReminders,
} from '@/services/reminders/reminderSettings';
import { createTestServices } from '@/test/support/createTestServices';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';
import { PUT_ROUTE } from '@/test/support/reminders/serverModel';

const getServerStatus = async (phone: Phone) =>
  (await loadReminderStatus(phone.services)).serverStatus;

function expectOneAlertPerDose(phone: Phone, doseCount: number) {
  const identifiers = phone.listAlerts().map(({ identifier }) => identifier);
  expect(identifiers).toHaveLength(doseCount);
  expect(new Set(identifiers).size).toBe(doseCount);
}

describe('hand-over', () => {
  test('the registration starts at the first dose that the phone has not scheduled', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem({ doseText: '1 tablet', notes: 'Private' });

    expect(phone.server.getRegistration()).toEqual({
      ...(await phone.services.notifications.getPushAddress()),
      timeZone: 'America/New_York',
      items: [
        {
          entryId: toEntryId(item.id),
          itemName: 'A',
          times: ['08:00', '20:00'],
          daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
          courseEnd: null,
          intervalDays: null,
          pushStartAt: '2027-06-21T08:00',
          pushEndAt: null,
        },
      ],
    });
    expect(phone.services.server.requests[0].headers.Authorization).toMatch(
      /^Bearer [0-9a-f]{64}$/,
    );
  });

  test.each([
    ['a daily item', {}, 120],
    ['an item every 3 days', { intervalDays: 3, courseStart: '2027-06-07' }, 40],
    ['a dated course', { courseStart: '2027-06-07', courseEnd: '2027-06-26' }, 40],
    ['a dose-count course', { courseStart: '2027-06-07', courseDoseCount: 41 }, 41],
  ])(
    '%s alerts once per dose for 60 days with the app closed',
    async (_name, details, doseCount) => {
      const phone = await createPhone();
      await phone.saveItem(details);
      phone.advanceTo('2027-08-06T07:00');

      expectOneAlertPerDose(phone, doseCount);
    },
  );

  test('a push for a dose with no stored event can be answered', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    phone.advanceTo('2027-06-25T08:05');
    await phone.respond(item.id, '2027-06-25T08:00', 'taken');

    expect((await phone.getEvent('2027-06-25T08:00')).state).toBe('taken');
  });

  test('a dose answered beyond the phone’s window is not pushed', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    for (const name of ['B', 'C', 'D']) await phone.saveItem({ name });
    await phone.takeDose('2027-06-15T08:00', item.id);
    phone.advanceTo('2027-06-17T07:00');

    expect(phone.listAlertTimes(item.id)).not.toContain('2027-06-15T08:00');
    expectOneAlertPerDose(phone, 79);
  });

  test('a course that the phone covers whole is not stored on the server', async () => {
    const phone = await createPhone();
    await phone.saveItem({ courseStart: '2027-06-07', courseEnd: '2027-06-11' });

    expect(phone.services.server.requests).toEqual([]);
    expect(await getServerStatus(phone)).toBe('synced');
  });

  test('an unchanged registration is not sent again', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    await phone.openAppAt('2027-06-07T12:00');

    expect(phone.services.server.requests).toHaveLength(1);
  });

  test('without a registration, the last notification asks to open the app', async () => {
    const phone = await createPhone({ hasServerReminders: false });
    await phone.saveItem();
    phone.advanceTo('2027-07-07T07:00');

    expect(phone.services.notifications.getDeliveries().at(-1)).toMatchObject({
      title: 'A dose is due. Open Doseleaf',
      timestamp: +phone.parseInstant('2027-06-21T08:00'),
    });
  });
});

describe('failures', () => {
  test('an update made offline is pending until the connection returns', async () => {
    const phone = await createPhone();
    phone.services.network.setIsOnline(false);
    await phone.saveItem();
    expect(await loadReminderStatus(phone.services)).toMatchObject({
      serverStatus: 'updatePending',
      syncFailure: 'offline',
    });

    phone.services.network.setIsOnline(true);
    await reconcileReminders(phone.services, 'clock');
    expect(await loadReminderStatus(phone.services)).toMatchObject({
      serverStatus: 'synced',
      syncFailure: null,
    });
  });

  test('a lost response is not mistaken for the earlier registration', async () => {
    const phone = await createPhone();
    const { id: itemId } = await phone.saveItem();
    phone.server.stop();
    await phone.saveItem({ name: 'B' }, { itemId });
    await phone.saveItem({ name: 'A' }, { itemId });

    expect(await getServerStatus(phone)).toBe('updatePending');
  });

  test('a server without push is reported and not asked every minute', async () => {
    const phone = await createPhone();
    phone.services.server.setHandler(PUT_ROUTE, () => ({
      status: 503,
      body: { code: 'pushUnavailable' },
    }));
    await phone.saveItem();
    await reconcileReminders(phone.services, 'clock');

    expect(await getServerStatus(phone)).toBe('unavailable');
    expect(phone.services.server.requests).toHaveLength(1);
  });

  test('a refused registration is sent again only on resuming', async () => {
    const phone = await createPhone();
    const { server } = phone.services;
    server.setHandler(PUT_ROUTE, () => ({ status: 409, body: { code: 'addressInUse' } }));
    await phone.saveItem();
    await reconcileReminders(phone.services, 'clock');
    expect(server.requests).toHaveLength(1);

    phone.server.start();
    await phone.openApp();
    expect(await getServerStatus(phone)).toBe('synced');
  });

  test('a replaced push token is uploaded on resuming', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    jest
      .spyOn(phone.services.notifications, 'getPushAddress')
      .mockResolvedValue({ deviceAddress: 'replaced', platform: 'android' });
    await phone.openApp();

    expect(phone.server.getRegistration()?.deviceAddress).toBe('replaced');
  });

  test('a phone without a push token is reported', async () => {
    const phone = await createPhone();
    jest
      .spyOn(phone.services.notifications, 'getPushAddress')
      .mockRejectedValue(new Error('No token'));
    await phone.saveItem();

    expect((await loadReminderStatus(phone.services)).syncFailure).toBe('noPushAddress');
  });

  test('a server that never answers does not delay local reminders', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    const requestStarted = new Promise<void>((resolve) =>
      phone.services.server.setHandler(PUT_ROUTE, () => new Promise(() => resolve())),
    );
    void phone.saveItem({ name: 'B' }, { itemId: item.id });
    await requestStarted;
    const cancelled = new Promise((resolve) =>
      jest
        .spyOn(phone.services.notifications, 'cancel')
        .mockImplementation(async (identifier) => resolve(identifier)),
    );
    void phone.takeDose('2027-06-07T08:00');

    expect(await cancelled).toMatch(/2027-06-07T08:00$/);
  });
});

describe('consent and deletion', () => {
  test('server reminders start undecided, with nothing sent', async () => {
    const services = await createTestServices();
    await reconcileReminders(services, 'resume');

    expect(await loadReminderStatus(services)).toMatchObject({
      serverReminders: 'undecided',
      serverStatus: 'off',
    });
    expect(services.server.requests).toEqual([]);
  });

  test('switching off deletes the registration and the phone still reminds', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    await setServerReminders(phone.services, false);
    await phone.reconcileAfterWrite();
    phone.advanceTo('2027-06-07T08:00');

    expect(phone.server.getRegistration()).toBeNull();
    expect(await getServerStatus(phone)).toBe('deleted');
    expect(phone.listAlertTimes()).toEqual(['2027-06-07T08:00']);
  });

  test('a deletion is pending until the server confirms it', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    phone.server.stop();
    expect(await deleteServerReminderData(phone.services)).toBe('deletionPending');

    phone.server.start();
    await phone.openApp();
    expect(await getServerStatus(phone)).toBe('deleted');
  });

  test('switching off during an upload still deletes the registration', async () => {
    const phone = await createPhone();
    phone.services.server.setHandler(PUT_ROUTE, async () => {
      await setServerReminders(phone.services, false);
      return { status: 204 };
    });
    await phone.saveItem();
    await phone.reconcileAfterWrite();

    expect(await getServerStatus(phone)).toBe('deleted');
  });

  test('erasing everything offline keeps the secret and deletes the registration later', async () => {
    const phone = await createPhone();
    const { database, notifications, server } = phone.services;
    await phone.saveItem();
    phone.server.stop();
    await database.write(async (connection) => {
      await connection.delete(profiles);
      await turnOffServerReminders(connection);
    });
    await phone.reconcileAfterWrite();
    expect(await notifications.listPending()).toEqual([]);

    phone.server.start();
    await phone.openApp();
    expect(phone.server.getRegistration()).toBeNull();
    expect(new Set(server.requests.map(({ headers }) => headers.Authorization)).size).toBe(1);
  });
});
