import * as library from 'react-native-health-connect';

import { healthConnect } from '@/device/health/healthConnect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const mockedLibrary = jest.mocked(library);
const { SdkAvailabilityStatus, SleepStageType } = library;
const RANGE = {
  start: new Date('2027-06-01T00:00:00-04:00'),
  end: new Date('2027-06-07T07:00:00-04:00'),
  timeZone: 'America/New_York',
};

const toInstant = (hour: number) => new Date(Date.UTC(2027, 5, 2, hour));
const createSpan = (startHour: number, endHour: number) => ({
  startTime: toInstant(startHour).toISOString(),
  endTime: toInstant(endHour).toISOString(),
});

test.each([
  [SdkAvailabilityStatus.SDK_AVAILABLE, 'available'],
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED, 'updateRequired'],
  [SdkAvailabilityStatus.SDK_UNAVAILABLE, 'unavailable'],
])('SDK status %d is %s', async (status, expectedAvailability) => {
  mockedLibrary.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnect.getAvailability()).toBe(expectedAvailability);
});

test('permission is requested for reading only', async () => {
  await healthConnect.requestPermission();

  expect(mockedLibrary.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'HeartRate' },
  ]);
});

test('a partial grant makes only the granted metrics readable', async () => {
  mockedLibrary.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'write', recordType: 'Steps' },
  ]);

  expect(await healthConnect.getReadableMetrics()).toEqual(['sleep']);
});

test.each([
  ['readDailySteps', 'COUNT_TOTAL'],
  ['readDailyHeartRate', 'BPM_AVG'],
] as const)('%s omits a day whose %s is the library’s 0 for no data', async (method, field) => {
  mockedLibrary.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-06-01T00:00', result: { [field]: 0 } },
    { startTime: '2027-06-02T00:00', result: { [field]: 72 } },
  ] as never);

  expect(await healthConnect[method](RANGE)).toEqual([{ date: '2027-06-02', value: 72 }]);
});

test('awake stages are left out of a sleep session', async () => {
  const awakeInBed = 7;
  const stages = [
    { ...createSpan(3, 4), stage: awakeInBed },
    { ...createSpan(4, 9), stage: SleepStageType.DEEP },
    { ...createSpan(9, 10), stage: SleepStageType.AWAKE },
  ];
  mockedLibrary.readRecords.mockResolvedValue({
    records: [{ ...createSpan(3, 10), stages }],
  } as never);

  expect(await healthConnect.readSleepIntervals(RANGE)).toEqual([
    { start: toInstant(4), end: toInstant(9) },
  ]);
});

test('sessions without stages are read whole, from every page', async () => {
  mockedLibrary.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken
      ? ({ records: [{ ...createSpan(18, 19), stages: [] }] } as never)
      : ({ records: [{ ...createSpan(3, 10), stages: [] }], pageToken: 'next' } as never),
  );

  expect(await healthConnect.readSleepIntervals(RANGE)).toEqual([
    { start: toInstant(3), end: toInstant(10) },
    { start: toInstant(18), end: toInstant(19) },
  ]);
});
