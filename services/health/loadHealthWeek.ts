import type { DayRange, HealthSource } from '@/device/health/healthSource';
import { type DailyValue, HEALTH_METRICS, type HealthMetric } from '@/domain/health/metrics';
import { sumSleepByDay } from '@/domain/health/sleep';
import { buildWeekSeries, listWeekDates, type WeekSeries } from '@/domain/health/week';
import { DAY_MS, type LocalDate, toInstant, toWallClock } from '@/domain/wallClock';
import { DescribedError } from '@/services/describeError';
import type { Services } from '@/services/services';

export interface MetricWeek extends WeekSeries {
  metric: HealthMetric;
  /** False when the user allowed other metrics but not this one. */
  isAllowed: boolean;
}

export type HealthWeek =
  | { status: 'unavailable' | 'updateRequired' | 'needsPermission' | 'denied' | 'empty' }
  | { status: 'ready'; dates: LocalDate[]; metrics: MetricWeek[] };

async function readDailyValues(
  health: HealthSource,
  metric: HealthMetric,
  range: DayRange,
): Promise<DailyValue[]> {
  if (metric === 'steps') return health.readDailySteps(range);
  if (metric === 'heartRate') return health.readDailyHeartRate(range);
  // The first day's night began the evening before.
  const start = new Date(range.start.getTime() - DAY_MS);
  return sumSleepByDay(await health.readSleepIntervals({ start, end: range.end }), range.timeZone);
}

async function readHealthWeek({ health, clock }: Services): Promise<HealthWeek> {
  const availability = await health.getAvailability();
  if (availability !== 'available') return { status: availability };
  const readableMetrics = await health.getReadableMetrics();
  if (readableMetrics.length === 0) return { status: 'needsPermission' };

  const end = clock.getNow();
  const timeZone = clock.getTimeZone();
  const dates = listWeekDates(toWallClock(end, timeZone).date);
  const range = { start: toInstant({ date: dates[0], time: '00:00' }, timeZone), end, timeZone };
  const metrics = await Promise.all(
    HEALTH_METRICS.map(async (metric) => {
      const isAllowed = readableMetrics.includes(metric);
      const dailyValues = isAllowed ? await readDailyValues(health, metric, range) : [];
      return { metric, isAllowed, ...buildWeekSeries(dates, dailyValues) };
    }),
  );
  if (metrics.every(({ average }) => average === null)) return { status: 'empty' };
  return { status: 'ready', dates, metrics };
}

async function describeHealthFailure<Result>(
  { health }: Services,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch {
    throw new DescribedError({
      title: `${health.name} isn’t answering`,
      message: 'Wait a moment, then try again.',
    });
  }
}

/** Reads the last seven days. Nothing is stored or sent. */
export function loadHealthWeek(services: Services): Promise<HealthWeek> {
  return describeHealthFailure(services, readHealthWeek(services));
}

export function requestHealthPermission(services: Services): Promise<void> {
  return describeHealthFailure(services, services.health.requestPermission());
}

export function openHealthApp(services: Services): Promise<void> {
  return describeHealthFailure(services, services.health.openApp());
}
