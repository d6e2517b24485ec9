import type { DailyValue, HealthMetric, Interval } from '@/domain/health/metrics';

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** Starts at a local midnight. */
export interface DayRange extends Interval {
  timeZone: string;
}

/** Read-only access to the phone's health platform. Daily reads omit days without data. */
export interface HealthSource {
  /** The platform's name, as the user knows it. */
  name: string;
  /** Tells the user where the platform lists this app's permissions. */
  permissionDirections: string;
  getAvailability(): Promise<HealthAvailability>;
  /** iOS hides a denial: once the user has answered, every metric is listed and may read as empty. */
  getReadableMetrics(): Promise<HealthMetric[]>;
  requestPermission(): Promise<void>;
  /** Opens the platform's own app, or its store page when it needs an update. */
  openApp(): Promise<void>;
  readDailySteps(range: DayRange): Promise<DailyValue[]>;
  readDailyHeartRate(range: DayRange): Promise<DailyValue[]>;
  /** Returns the times spent asleep. Intervals from different sources can overlap. */
  readSleepIntervals(range: Interval): Promise<Interval[]>;
}
