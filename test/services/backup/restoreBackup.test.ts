import { selectUserTables } from '@/db/backupRepository';
import { selectReminderSettings } from '@/db/reminderSettingsRepository';
import { MAX_BACKUP_BYTE_COUNT, summarizeBackup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parseBackup';
import { toEntryId } from '@/domain/reminders/notification';
import { pickBackup, restoreBackup } from '@/services/backup/restoreBackup';
import { createBackupFile, shareBackup } from '@/services/backup/shareBackup';
import { addSampleRecords, SAMPLE_NOTES } from '@/test/support/backup/addSampleRecords';
import { createFakeFiles, createPickedFile } from '@/test/support/backup/createFakeFiles';
import { createSampleBackup } from '@/test/support/backup/createSampleBackup';
import { createTestServices } from '@/test/support/createTestServices';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';

const backUpPhone = async ({ services }: Phone) =>
  parseBackup((await createBackupFile(services)).text);

function pickFile(file: ReturnType<typeof createPickedFile>) {
  const files = createFakeFiles();
  files.pickFile.mockResolvedValue(file);
  return pickBackup({ files });
}

describe('case 24: export', () => {
  test('the file carries a format version and unaltered notes', async () => {
    const services = await createTestServices({ files: createFakeFiles() });
    await addSampleRecords(services, 90);

    await shareBackup(services);

    const [{ name, text }] = services.files.shareText.mock.calls[0];
    expect(name).toBe('Doseleaf-backup-2027-06-07.json');
    expect(JSON.parse(text)).toMatchObject({
      format: 'doseleaf-backup',
      version: 1,
      tables: { profiles: [{ notes: SAMPLE_NOTES }, { notes: SAMPLE_NOTES }] },
    });
  });

  test.each([90, 400])('a round trip of %i days keeps every stored field', async (dayCount) => {
    const { services: source, text } = await createSampleBackup(dayCount);
    const target = await createTestServices();

    await restoreBackup(target, parseBackup(text));

    expect(await target.database.read(selectUserTables)).toEqual(
      await source.database.read(selectUserTables),
    );
  });

  test('a restore that fails at its last table changes nothing', async () => {
    const backup = parseBackup((await createSampleBackup()).text);
    backup.tables.chatMessages.push(backup.tables.chatMessages[0]);
    const { services } = await createSampleBackup(5);
    const originalTables = await services.database.read(selectUserTables);

    await expect(restoreBackup(services, backup)).rejects.toThrow();

    expect(await services.database.read(selectUserTables)).toEqual(originalTables);
  });
});

test('a restore replaces what is on the phone', async () => {
  const backup = parseBackup((await createSampleBackup()).text);
  const { services } = await createSampleBackup(5);

  await restoreBackup(services, backup);

  expect(await services.database.read(selectUserTables)).toEqual(backup.tables);
});

test('the summary omits deleted items and doses that are still to come', async () => {
  const backup = parseBackup((await createSampleBackup(3)).text);

  expect(summarizeBackup(backup)).toMatchObject({
    profileNames: ['José', 'Mum'],
    itemCount: 4,
    allergyCount: 2,
    recordedDoseCount: 10,
  });
});

test('five years of 20 items at 3 doses a day take under half of the size limit', async () => {
  const { doseEvents } = JSON.parse((await createSampleBackup()).text).tables;
  const typicalEvent = {
    ...doseEvents[0],
    itemName: 'n'.repeat(60),
    doseText: 'd'.repeat(40),
    responseKeys: ['k'.repeat(30)],
  };

  expect(JSON.stringify(typicalEvent).length * 5 * 366 * 20 * 3).toBeLessThan(
    MAX_BACKUP_BYTE_COUNT / 2,
  );
});

describe('picking a file', () => {
  test('an oversized file is refused unread', async () => {
    const file = { ...createPickedFile(''), byteCount: MAX_BACKUP_BYTE_COUNT + 1 };

    await expect(pickFile(file)).rejects.toThrow('This file is too large');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file that is not text gets a message', async () => {
    const file = createPickedFile('');
    file.readText.mockRejectedValue(new Error('Invalid encoding'));

    await expect(pickFile(file)).rejects.toThrow('This file can’t be read');
  });

  test('the message names the damaged entry', async () => {
    const { text } = await createSampleBackup();

    await expect(
      pickFile(createPickedFile(text.replace('"name":"Antacid"', '"name":""'))),
    ).rejects.toMatchObject({
      description: {
        message: expect.stringContaining(
          'list of medicines, entry 2 has a missing or invalid “name”',
        ),
      },
    });
  });

  test('the temporary copy is deleted after a refusal', async () => {
    const file = createPickedFile('%PDF-1.7');

    await expect(pickFile(file)).rejects.toThrow('This isn’t a Doseleaf backup');
    expect(file.deleteCopy).toHaveBeenCalled();
  });
});

describe('reminders after a restore', () => {
  async function restoreOnOtherPhone(options: Parameters<typeof createPhone>[0]) {
    const source = await createPhone();
    const item = await source.saveItem();
    const target = await createPhone(options);
    await target.saveItem({ name: 'Replaced', times: ['09:00'] });
    await restoreBackup(target.services, await backUpPhone(source));
    await target.reconcileAfterWrite();
    return { target, item };
  }

  test('the restored doses alert and the replaced ones do not', async () => {
    const { target } = await restoreOnOtherPhone({});

    target.advanceTo('2027-06-07T23:00');

    expect(target.listAlertTimes()).toEqual(['2027-06-07T08:00', '2027-06-07T20:00']);
  });

  test('a backup from weeks ago alerts from now on', async () => {
    const { target } = await restoreOnOtherPhone({ now: '2027-07-20T12:00' });

    target.advanceTo('2027-07-21T12:00');

    expect(target.listAlertTimes()).toEqual(['2027-07-20T20:00', '2027-07-21T08:00']);
  });

  test('the registration holds only the restored items', async () => {
    const { target, item } = await restoreOnOtherPhone({});

    expect(target.server.getRegistration()?.items).toMatchObject([{ entryId: toEntryId(item.id) }]);
  });

  test('consent to server reminders is not carried to another phone', async () => {
    const source = await createPhone({ hasServerReminders: true });
    await source.saveItem();
    const target = await createTestServices();

    await restoreBackup(target, await backUpPhone(source));

    expect(await target.database.read(selectReminderSettings)).toMatchObject({
      serverReminders: 'undecided',
      mayBeOnServer: false,
    });
  });
});
