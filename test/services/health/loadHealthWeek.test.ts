import type { HealthSource } from '@/device/health/healthSource';
import { loadHealthWeek } from '@/services/health/loadHealthWeek';
import { createTestServices } from '@/test/support/createTestServices';

async function loadWeek(overrides: Partial<HealthSource>) {
  const health = {
    name: 'Test Health',
    getAvailability: async () => 'available',
    getReadableMetrics: async () => ['steps', 'sleep', 'heartRate'],
    readDailySteps: async () => [],
    readDailyHeartRate: async () => [],
    readSleepIntervals: async () => [],
    ...overrides,
  } as HealthSource;
  return loadHealthWeek(await createTestServices({ health }));
}

const readDailySteps = async () => [
  { date: '2027-06-01', value: 4000 },
  { date: '2027-06-07', value: 6000 },
];

test('a day without data is a gap that the average leaves out', async () => {
  const days = [4000, null, null, null, null, null, 6000].map((value) => ({ value }));

  expect(await loadWeek({ readDailySteps })).toMatchObject({
    metrics: [{ metric: 'steps', average: 5000, days }, { average: null }, { average: null }],
  });
});

test('the week runs from local midnight six days ago, and its sleep from a day earlier', async () => {
  const readers = {
    readDailySteps: jest.fn(readDailySteps),
    readSleepIntervals: jest.fn(async () => []),
  };

  await loadWeek(readers);

  const end = new Date('2027-06-07T07:00:00-04:00');
  expect(readers.readDailySteps).toHaveBeenCalledWith({
    start: new Date('2027-06-01T00:00:00-04:00'),
    end,
    timeZone: 'America/New_York',
  });
  expect(readers.readSleepIntervals).toHaveBeenCalledWith({
    start: new Date('2027-05-31T00:00:00-04:00'),
    end,
  });
});

test('a metric without permission is not read', async () => {
  const week = await loadWeek({
    getReadableMetrics: async () => ['steps'],
    readDailySteps,
    readSleepIntervals: () => Promise.reject(new Error('SecurityException')),
  });

  expect(week).toMatchObject({
    metrics: [{ isAllowed: true }, { isAllowed: false }, { isAllowed: false }],
  });
});

test('no readable metric needs permission', async () => {
  expect(await loadWeek({ getReadableMetrics: async () => [] })).toEqual({
    status: 'needsPermission',
  });
});

test('a week with no data is empty', async () => {
  expect(await loadWeek({})).toEqual({ status: 'empty' });
});

test('a failed read is an error, not an empty week', async () => {
  const week = loadWeek({ readDailySteps: () => Promise.reject(new Error('Database is locked')) });

  await expect(week).rejects.toMatchObject({
    description: { title: 'Test Health isn’t answering' },
  });
});
