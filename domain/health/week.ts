import { listDatesEndingOn, type LocalDate } from '@/domain/wallClock';

import type { DailyValue } from './metrics';

const DAY_COUNT = 7;

export interface ChartDay {
  date: LocalDate;
  /** Null for a day without data. */
  value: number | null;
}

export interface WeekSeries {
  days: ChartDay[];
  /** Over the days that have data. Null when none has. */
  average: number | null;
}

/** Returns the seven dates that end with `today`. */
export function listWeekDates(today: LocalDate): LocalDate[] {
  return listDatesEndingOn(today, DAY_COUNT);
}

export function buildWeekSeries(dates: LocalDate[], dailyValues: DailyValue[]): WeekSeries {
  const valuesByDate = new Map(dailyValues.map(({ date, value }) => [date, value]));
  const days = dates.map((date) => ({ date, value: valuesByDate.get(date) ?? null }));
  const values = days.flatMap(({ value }) => value ?? []);
  const total = values.reduce((sum, value) => sum + value, 0);
  return { days, average: values.length > 0 ? total / values.length : null };
}
