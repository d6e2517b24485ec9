import { doseEvents } from '@/db/schema/doseEvents';
import { MAX_PENDING_NOTIFICATIONS } from '@/domain/reminders/notification';
import { addDays } from '@/domain/wallClock';
import { loadDueCounts } from '@/services/doses/loadToday';
import { createProfile, deleteProfile, saveProfileDetails } from '@/services/profiles/profiles';
import {
  loadReminderStatus,
  openExactAlarmSettings,
  requestNotificationPermission,
  sendTestReminder,
  setLockScreenOn,
} from '@/services/reminders/reminderSettings';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';

const MORNING = '2027-06-07T08:00';

async function saveLargeRegimen(phone: Phone, itemCount: number) {
  const items = [];
  for (let index = 0; index < itemCount; index++) {
    items.push(await phone.saveItem({ name: `Item ${index}`, times: ['08:00', '14:00', '20:00'] }));
  }
  return items;
}

describe('delivery', () => {
  test('case 20: "I took it" works offline with no screen open', async () => {
    const phone = await createPhone();
    const item = await phone.saveItem();
    phone.services.network.setIsOnline(false);
    phone.advanceTo(MORNING);
    await phone.respond(item.id, MORNING, 'taken');

    expect((await phone.getEvent(MORNING)).state).toBe('taken');
    expect(await phone.getNextDoseTime()).toBe('2027-06-07T20:00');
  });

  test('case 21: a denied permission is reported for the banner', async () => {
    const phone = await createPhone();
    phone.services.notifications.setPermission('denied');
    await phone.saveItem();

    expect(await loadReminderStatus(phone.services)).toMatchObject({
      permission: 'denied',
      hasReminderItems: true,
    });
  });

  test('case 21: returning from the exact-alarm screen ends the prompt and reschedules', async () => {
    const phone = await createPhone();
    phone.services.exactAlarms.needsPermission = true;
    await phone.saveItem();
    expect((await loadReminderStatus(phone.services)).needsExactAlarmPrompt).toBe(true);

    const schedule = jest.spyOn(phone.services.notifications, 'schedule');
    await openExactAlarmSettings(phone.services);
    expect(schedule).toHaveBeenCalledTimes(28);
    expect((await loadReminderStatus(phone.services)).needsExactAlarmPrompt).toBe(false);
  });

  test('granting the permission schedules the reminders saved before it', async () => {
    const phone = await createPhone();
    phone.services.notifications.setPermission('undetermined');
    await phone.saveItem();
    await requestNotificationPermission(phone.services);
    phone.advanceTo(MORNING);

    expect(phone.listAlertTimes()).toEqual([MORNING]);
  });

  test('case 22: 336 doses are each announced once when the app opens daily, offline', async () => {
    const phone = await createPhone();
    phone.services.network.setIsOnline(false);
    await saveLargeRegimen(phone, 8);
    expect(await phone.listEvents()).toHaveLength(336);

    for (let dayCount = 1; dayCount <= 14; dayCount++) {
      await phone.openAppAt(`${addDays('2027-06-07', dayCount)}T07:00`);
    }
    const identifiers = phone.listAlerts().map(({ identifier }) => identifier);
    expect(identifiers).toHaveLength(336);
    expect(new Set(identifiers).size).toBe(336);
  });

  test('20 snoozes at once all return, within the pending limit, and cost no later dose', async () => {
    const phone = await createPhone();
    const items = await saveLargeRegimen(phone, 20);
    phone.advanceTo(MORNING);
    for (const item of items) await phone.respond(item.id, MORNING, 'notYet');
    expect((await phone.services.notifications.listPending()).length).toBeLessThan(
      MAX_PENDING_NOTIFICATIONS,
    );

    phone.advanceTo('2027-06-08T15:00');
    for (const item of items) {
      expect(phone.listAlertTimes(item.id).map((local) => local.slice(11))).toEqual([
        '08:00',
        '08:10',
        '14:00',
        '20:00',
        '08:00',
        '14:00',
      ]);
    }
  });

  test('a late inexact alarm is not cancelled', async () => {
    const phone = await createPhone();
    const { notifications } = phone.services;
    await phone.saveItem();
    const pending = await notifications.listPending();
    phone.advanceTo('2027-06-07T08:20');
    jest.spyOn(notifications, 'listPending').mockResolvedValue(pending);
    const cancel = jest.spyOn(notifications, 'cancel');
    await phone.takeDose('2027-06-07T20:00');

    expect(cancel).not.toHaveBeenCalledWith(pending[0].identifier);
  });

  test('an alert that fires while the app is reconciling is not repeated', async () => {
    const phone = await createPhone();
    const { notifications } = phone.services;
    await phone.saveItem();
    jest.spyOn(notifications, 'getPermission').mockImplementationOnce(async () => {
      phone.advanceTo(MORNING);
      return 'granted';
    });
    await phone.openAppAt('2027-06-07T07:59');
    phone.advanceTo('2027-06-07T09:00');

    expect(phone.listAlertTimes()).toEqual([MORNING]);
    expect(notifications.getPresented()).toHaveLength(1);
  });

  test('a notification that the OS refuses is reported and scheduled at the next run', async () => {
    const phone = await createPhone({ hasServerReminders: false });
    jest
      .spyOn(phone.services.notifications, 'schedule')
      .mockRejectedValueOnce(new Error('Refused'));
    await phone.saveItem();
    expect((await loadReminderStatus(phone.services)).hasSchedulingFailed).toBe(true);

    await phone.openApp();
    phone.advanceTo(MORNING);
    expect(phone.listAlertTimes()).toEqual([MORNING]);
    expect((await loadReminderStatus(phone.services)).hasSchedulingFailed).toBe(false);
  });

  test('the test reminder survives reconciling', async () => {
    const phone = await createPhone();
    await sendTestReminder(phone.services);
    await phone.openApp();
    phone.advanceTo('2027-06-07T07:01');

    expect(phone.services.notifications.getPresented()).toMatchObject([{ title: 'Test reminder' }]);
  });

  test('a write that touches no schedule makes no call to the OS', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    const listPending = jest.spyOn(phone.services.notifications, 'listPending');
    await saveProfileDetails(phone.services, phone.profile.id, { name: 'P', notes: 'A note' });
    await phone.reconcileAfterWrite();

    expect(listPending).not.toHaveBeenCalled();
  });

  test('events removed by a restore are regenerated', async () => {
    const phone = await createPhone();
    await phone.saveItem();
    await phone.services.database.write((connection) => connection.delete(doseEvents));
    await phone.reconcileAfterWrite();

    expect(await phone.listEvents()).toHaveLength(28);
  });
});

describe('profiles', () => {
  async function createFamilyPhone() {
    const phone = await createPhone();
    const profileQ = await createProfile(phone.services, { name: 'Quinn' });
    const itemP = await phone.saveItem();
    const itemQ = await phone.saveItem({}, { profileId: profileQ.id });
    phone.advanceTo(MORNING);
    return { phone, profileQ, itemP, itemQ };
  }

  test('case 23: both profiles notify, and an answer changes only its own event', async () => {
    const { phone, itemP, itemQ } = await createFamilyPhone();
    expect(phone.services.notifications.getPresented().map(({ body }) => body)).toEqual([
      'For P',
      'For Quinn',
    ]);

    await phone.respond(itemQ.id, MORNING, 'taken');
    expect((await phone.getEvent(MORNING, itemQ.id)).state).toBe('taken');
    expect((await phone.getEvent(MORNING, itemP.id)).state).toBe('pending');
  });

  test('case 23: no profile name or id goes to the server', async () => {
    const { phone, profileQ } = await createFamilyPhone();
    const requests = JSON.stringify(phone.services.server.requests);

    expect(phone.server.getRegistration()?.items).toHaveLength(2);
    expect(requests).not.toContain('Quinn');
    expect(requests).not.toContain(profileQ.id);
  });

  test('due counts name the profiles that have a dose due', async () => {
    const { phone, profileQ, itemP } = await createFamilyPhone();
    await phone.takeDose(MORNING, itemP.id);

    expect(await loadDueCounts(phone.services)).toEqual({ [profileQ.id]: 1 });
  });

  test('a deleted profile has no further alert', async () => {
    const { phone, profileQ, itemQ } = await createFamilyPhone();
    await deleteProfile(phone.services, profileQ.id);
    await phone.reconcileAfterWrite();
    phone.advanceTo('2027-07-07T08:00');

    expect(phone.listAlertTimes(itemQ.id)).toEqual([MORNING]);
  });
});

describe('lock screen', () => {
  async function createLockScreenPhone() {
    const phone = await createPhone();
    await setLockScreenOn(phone.services, true);
    await phone.saveItem();
    return { phone, getEntry: phone.services.lockScreen.getVisibleEntry };
  }

  test('shows nothing until it is enabled', async () => {
    const phone = await createPhone();
    await phone.saveItem();

    expect(phone.services.lockScreen.getVisibleEntry()).toBeUndefined();
  });

  test('advances when the dose is taken', async () => {
    const { phone, getEntry } = await createLockScreenPhone();
    expect(getEntry()).toMatchObject({
      title: expect.stringMatching(/^Next dose 8:00\sAM, Mon, Jun 7$/),
      body: 'A',
    });

    await phone.takeDose(MORNING);
    expect(getEntry()?.title).toMatch(/8:00\sPM/);
  });

  test('advances without the app when the dose turns missed', async () => {
    const { phone, getEntry } = await createLockScreenPhone();
    phone.advanceTo('2027-06-07T10:00');

    expect(getEntry()?.title).toMatch(/8:00\sPM/);
  });

  test('is cleared when it is turned off', async () => {
    const { phone, getEntry } = await createLockScreenPhone();
    await setLockScreenOn(phone.services, false);
    await phone.reconcileAfterWrite();

    expect(getEntry()).toBeUndefined();
  });
});
