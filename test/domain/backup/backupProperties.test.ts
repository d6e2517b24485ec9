import fc from 'fast-check';

import { selectUserTables } from '@/db/backupRepository';
import { updateProfile } from '@/db/profileRepository';
import { BackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { MINUTE_MS } from '@/domain/wallClock';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createBackupFile } from '@/services/backup/shareBackup';
import { loadHistoryPage } from '@/services/doses/loadHistory';
import { loadToday } from '@/services/doses/loadToday';
import { shareHistory, shareMedicineList } from '@/services/export/shareRecords';
import { scheduleReminders } from '@/services/reminders/scheduleReminders';
import { createFakeFiles } from '@/test/support/backup/createFakeFiles';
import { createSampleBackup } from '@/test/support/backup/createSampleBackup';
import { createTestServices } from '@/test/support/createTestServices';
import { createPhone } from '@/test/support/reminders/createPhone';
import { runStep, saveChoice } from '@/test/support/reminders/runStep';
import { scenarios } from '@/test/support/reminders/simulationSteps';

const SEED = 20270607;

jest.setTimeout(120_000);

/** Values that are valid for some field, so that many edits get past the parser. */
const PLAUSIBLE_VALUES = [
  null,
  true,
  false,
  0,
  1,
  2,
  999,
  '',
  [],
  '23:59',
  '1900-01-01',
  '2099-12-31',
  '2999-12-31',
  '1900-01-01T00:00',
  '2999-12-31T23:59:59Z',
  'missed',
  'passed',
  'Pacific/Kiritimati',
];

type JsonContainer = Record<string, unknown>;

/** Returns every position in a JSON value, as its container and key. */
function listPositions(value: unknown): [JsonContainer, string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [value as JsonContainer, key] as [JsonContainer, string],
    ...listPositions(child),
  ]);
}

function parseOrRefuse(text: string) {
  try {
    return parseBackup(text);
  } catch (error) {
    if (error instanceof BackupError) return null;
    throw error;
  }
}

test('a backup that is cut off anywhere is refused', async () => {
  const { text } = await createSampleBackup();

  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => parseOrRefuse(text.slice(0, length)) === null),
    { seed: SEED, numRuns: 300 },
  );
});

test('a backup with any value replaced is refused, or restores and loads', async () => {
  const { text } = await createSampleBackup(1);
  const services = await createTestServices({ files: createFakeFiles() });
  const positionCount = listPositions(JSON.parse(text)).length;
  const valueArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom<unknown>(undefined, ...PLAUSIBLE_VALUES), weight: 5 },
    { arbitrary: fc.jsonValue(), weight: 1 },
  );
  let restoredCount = 0;

  const property = fc.asyncProperty(
    fc.nat(positionCount - 1).noBias(),
    valueArbitrary,
    async (index, value) => {
      const document = JSON.parse(text);
      const [container, key] = listPositions(document)[index];
      container[key] = value;
      const backup = parseOrRefuse(JSON.stringify(document));
      if (!backup) return;

      await restoreBackup(services, backup);
      await scheduleReminders(services, 'resume');
      for (const profile of backup.tables.profiles) {
        await loadToday(services, profile.id);
        await loadHistoryPage(services, { profileId: profile.id });
        await shareMedicineList(services, profile);
        await shareHistory(services, profile);
      }
      restoredCount += 1;
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 500 });
  expect(restoredCount).toBeGreaterThan(25);
});

test('any notes survive a round trip', async () => {
  const { services } = await createSampleBackup(1);
  const [{ id }] = (await services.database.read(selectUserTables)).profiles;

  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (typedText) => {
    const notes = typedText.trim();
    await services.database.write((connection) => updateProfile(connection, id, { notes }));
    await restoreBackup(services, parseBackup((await createBackupFile(services)).text));
    expect((await services.database.read(selectUserTables)).profiles[0].notes).toBe(notes);
  });

  await fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('whatever random use stores, the parser accepts unchanged', async () => {
  const property = fc.asyncProperty(scenarios, async ({ start, schedules, steps }) => {
    const phone = await createPhone({ now: start });
    const { services } = phone;
    for (const choice of schedules) await saveChoice(phone, choice);
    for (const step of steps.slice(0, 30)) {
      if (step.type !== 'wait') await runStep(phone, step);
      else phone.advanceTo(new Date(+services.clock.getNow() + step.minutes * MINUTE_MS));
    }

    const { tables } = parseBackup((await createBackupFile(services)).text);

    expect(tables).toEqual(await services.database.read(selectUserTables));
  });

  await fc.assert(property, { seed: SEED, numRuns: 5, endOnFailure: true });
});
