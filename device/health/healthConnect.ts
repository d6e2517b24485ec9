import { openURL } from 'expo-linking';
import {
  aggregateGroupByPeriod,
  type AggregateResult,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { type DailyValue, HEALTH_METRICS, type Interval } from '@/domain/health/metrics';

import type { HealthAvailability, HealthSource } from './healthSource';

const RECORD_TYPES = { steps: 'Steps', sleep: 'SleepSession', heartRate: 'HeartRate' } as const;
const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** `SleepSessionRecord.STAGE_TYPE_AWAKE_IN_BED`, which `SleepStageType` lacks. */
const AWAKE_IN_BED = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

function toTimeRangeFilter({ start, end }: Interval) {
  return {
    operator: 'between',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
  } as const;
}

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  const isUpdateRequired =
    status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
  return isUpdateRequired ? 'updateRequired' : 'unavailable';
}

async function readDailyValues<Type extends 'Steps' | 'HeartRate'>(
  recordType: Type,
  range: Interval,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<DailyValue[]> {
  const groups = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: toTimeRangeFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date and time with no zone, and the library reports no data as 0.
  return groups
    .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), value: getValue(result) }))
    .filter(({ value }) => value > 0);
}

/** A session without stages counts whole. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): Interval[] {
  const spans = session.stages?.length
    ? session.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage))
    : [session];
  return spans.map(({ startTime, endTime }) => ({
    start: new Date(startTime),
    end: new Date(endTime),
  }));
}

export const healthConnect: HealthSource = {
  name: 'Health Connect',
  permissionDirections: 'In Health Connect, tap App permissions, then Doseleaf.',
  getAvailability,

  async getReadableMetrics() {
    await initialize();
    const permissions = await getGrantedPermissions();
    return HEALTH_METRICS.filter((metric) =>
      permissions.some(
        ({ accessType, recordType }) =>
          accessType === 'read' && recordType === RECORD_TYPES[metric],
      ),
    );
  },

  async requestPermission() {
    await initialize();
    await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType })),
    );
  },

  async openApp() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await openURL(STORE_URL);
  },

  readDailySteps: (range) => readDailyValues('Steps', range, (result) => result.COUNT_TOTAL),

  readDailyHeartRate: (range) => readDailyValues('HeartRate', range, (result) => result.BPM_AVG),

  async readSleepIntervals(range) {
    const intervals: Interval[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('SleepSession', {
        timeRangeFilter: toTimeRangeFilter(range),
        ...(pageToken && { pageToken }),
      });
      intervals.push(...page.records.flatMap(listAsleepIntervals));
      pageToken = page.pageToken;
    } while (pageToken);
    return intervals;
  },
};
