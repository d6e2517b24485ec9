import { selectUserTables } from '@/db/backupRepository';
import { selectReminderSettings } from '@/db/reminderSettingsRepository';
import { eraseEverything } from '@/services/backup/eraseEverything';
import { loadReminderStatus, sendTestReminder } from '@/services/reminders/reminderSettings';
import { addSampleRecords } from '@/test/support/backup/addSampleRecords';
import { createFakeFiles } from '@/test/support/backup/createFakeFiles';
import { createPhone } from '@/test/support/reminders/createPhone';

async function createRegisteredPhone() {
  const phone = await createPhone();
  await addSampleRecords(phone.services);
  await phone.saveItem({ name: 'Metformin' });
  return { phone, services: { ...phone.services, files: createFakeFiles() } };
}

test('every table of user data is emptied', async () => {
  const { services } = await createRegisteredPhone();

  await eraseEverything(services);

  // Scheduling stores the phone's current zone again, as it does on a fresh install.
  const { scheduleZone, ...tables } = await services.database.read(selectUserTables);
  expect(Object.values(tables).flat()).toEqual([]);
});

test('no medicine name remains in the reminder settings', async () => {
  const { services } = await createRegisteredPhone();
  const readSettings = async () =>
    JSON.stringify(await services.database.read(selectReminderSettings));
  expect(await readSettings()).toContain('Metformin');

  await eraseEverything(services);

  expect(await readSettings()).not.toContain('Metformin');
});

test('pending and shown notifications are removed', async () => {
  const { phone, services } = await createRegisteredPhone();
  phone.advanceTo('2027-06-07T08:01');
  await sendTestReminder(services);

  await eraseEverything(services);

  expect(await services.notifications.listPending()).toEqual([]);
  expect(await services.notifications.listPresented()).toEqual([]);
});

test('temporary files are deleted', async () => {
  const { services } = await createRegisteredPhone();

  await eraseEverything(services);

  expect(services.files.deleteTemporaryFiles).toHaveBeenCalled();
});

test('consent to server reminders must be given again', async () => {
  const { services } = await createRegisteredPhone();

  await eraseEverything(services);

  expect((await loadReminderStatus(services)).serverReminders).toBe('undecided');
});

test('after an offline erase, the registration is deleted later with the same secret', async () => {
  const { phone, services } = await createRegisteredPhone();
  const secret = await services.registrationSecretStore.getSecret();
  phone.server.stop();
  await eraseEverything(services);
  await phone.reconcileAfterWrite();
  expect((await loadReminderStatus(services)).serverStatus).toBe('deletionPending');

  phone.server.start();
  await phone.openApp();

  expect(phone.server.getRegistration()).toBeNull();
  expect(services.server.requests.at(-1)?.headers.Authorization).toBe(`Bearer ${secret}`);
});
