import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  type Quantity,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import { type DailyValue, HEALTH_METRICS, type Interval } from '@/domain/health/metrics';
import { toWallClock } from '@/domain/wallClock';

import type { HealthSource } from './healthSource';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const AUTHORIZATION = { toRead: [STEPS, SLEEP, HEART_RATE] } as const;
const NO_LIMIT = 0;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const toFilter = ({ start, end }: Interval) => ({ date: { startDate: start, endDate: end } });

function toDailyValues(timeZone: string, dayStart?: Date, amount?: Quantity): DailyValue[] {
  if (!dayStart || !amount) return [];
  return [{ date: toWallClock(dayStart, timeZone).date, value: amount.quantity }];
}

export const healthKit: HealthSource = {
  name: 'Apple Health',
  permissionDirections: 'In the Health app, tap your picture, then Apps, then Doseleaf.',

  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unavailable'),

  async getReadableMetrics() {
    const status = await getRequestStatusForAuthorization(AUTHORIZATION);
    return status === AuthorizationRequestStatus.unnecessary ? [...HEALTH_METRICS] : [];
  },

  async requestPermission() {
    await requestAuthorization(AUTHORIZATION);
  },

  async openApp() {
    await openURL('x-apple-health://');
  },

  // A statistics query counts steps that both the phone and a watch recorded once.
  async readDailySteps(range) {
    const days = await queryStatisticsCollectionForQuantity(
      STEPS,
      ['cumulativeSum'],
      range.start,
      { day: 1 },
      { filter: toFilter(range), unit: 'count' },
    );
    return days.flatMap((day) => toDailyValues(range.timeZone, day.startDate, day.sumQuantity));
  },

  async readDailyHeartRate(range) {
    const days = await queryStatisticsCollectionForQuantity(
      HEART_RATE,
      ['discreteAverage'],
      range.start,
      { day: 1 },
      { filter: toFilter(range), unit: 'count/min' },
    );
    return days.flatMap((day) => toDailyValues(range.timeZone, day.startDate, day.averageQuantity));
  },

  async readSleepIntervals(range) {
    const samples = await queryCategorySamples(SLEEP, { filter: toFilter(range), limit: NO_LIMIT });
    return samples
      .filter(({ value }) => ASLEEP_VALUES.includes(value))
      .map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
  },
};
