import type { LocalDate } from '@/domain/wallClock';

export const HEALTH_METRICS = ['steps', 'sleep', 'heartRate'] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];

export interface Interval {
  start: Date;
  end: Date;
}

/** A step count, minutes asleep, or the average beats per minute. */
export interface DailyValue {
  date: LocalDate;
  value: number;
}
