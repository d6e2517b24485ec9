import * as library from '@kingstinct/react-native-healthkit';

import { healthKit } from '@/device/health/healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const mockedLibrary = jest.mocked(library);
const { AuthorizationRequestStatus, CategoryValueSleepAnalysis } = library;
// East of UTC, a local midnight falls on the previous UTC date.
const RANGE = {
  start: new Date('2027-06-01T00:00:00+09:00'),
  end: new Date('2027-06-07T07:00:00+09:00'),
  timeZone: 'Asia/Tokyo',
};

test('a device without HealthKit is unavailable', async () => {
  mockedLibrary.isHealthDataAvailableAsync.mockResolvedValue(false);

  expect(await healthKit.getAvailability()).toBe('unavailable');
});

test('permission is requested for reading only', async () => {
  await healthKit.requestPermission();

  expect(mockedLibrary.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierStepCount',
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierHeartRate',
    ],
  });
});

test.each([
  [AuthorizationRequestStatus.shouldRequest, []],
  [AuthorizationRequestStatus.unnecessary, ['steps', 'sleep', 'heartRate']],
])('request status %d makes %j readable', async (status, expectedMetrics) => {
  mockedLibrary.getRequestStatusForAuthorization.mockResolvedValue(status);

  expect(await healthKit.getReadableMetrics()).toEqual(expectedMetrics);
});

test('steps are summed by local day, and a day without a sum is omitted', async () => {
  mockedLibrary.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: RANGE.start, sumQuantity: { quantity: 6240, unit: 'count' }, sources: [] },
    { startDate: new Date('2027-06-02T00:00:00+09:00'), sources: [] },
  ]);

  expect(await healthKit.readDailySteps(RANGE)).toEqual([{ date: '2027-06-01', value: 6240 }]);
});

test('heart rate is a daily average in beats per minute', async () => {
  mockedLibrary.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: RANGE.start, averageQuantity: { quantity: 68, unit: 'count/min' }, sources: [] },
  ]);

  expect(await healthKit.readDailyHeartRate(RANGE)).toEqual([{ date: '2027-06-01', value: 68 }]);
  expect(mockedLibrary.queryStatisticsCollectionForQuantity).toHaveBeenLastCalledWith(
    'HKQuantityTypeIdentifierHeartRate',
    ['discreteAverage'],
    RANGE.start,
    { day: 1 },
    { filter: { date: { startDate: RANGE.start, endDate: RANGE.end } }, unit: 'count/min' },
  );
});

test.each([
  ['inBed', 0],
  ['awake', 0],
  ['asleepUnspecified', 1],
  ['asleepCore', 1],
  ['asleepDeep', 1],
  ['asleepREM', 1],
] as const)('a sleep sample of %s gives %d intervals', async (name, expectedCount) => {
  const sample = {
    value: CategoryValueSleepAnalysis[name],
    startDate: RANGE.start,
    endDate: RANGE.end,
  };
  mockedLibrary.queryCategorySamples.mockResolvedValue([sample as never]);

  expect(await healthKit.readSleepIntervals(RANGE)).toHaveLength(expectedCount);
});
