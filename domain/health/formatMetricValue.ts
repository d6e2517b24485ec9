import { formatDuration } from '@/domain/formatter';

import type { HealthMetric } from './metrics';

const formatNumber = (value: number) => Math.round(value).toLocaleString('en-US');

/** Returns "7,420", "7 hr 10 min" or "68 bpm". */
export function formatMetricValue(metric: HealthMetric, value: number): string {
  if (metric === 'sleep') return formatDuration(Math.round(value));
  return metric === 'steps' ? formatNumber(value) : `${formatNumber(value)} bpm`;
}

/** Returns "7.4k", "7.2h" or "68", which fit under a bar. */
export function formatShortMetricValue(metric: HealthMetric, value: number): string {
  if (metric === 'sleep') return `${(value / 60).toFixed(1)}h`;
  return value < 1000 ? formatNumber(value) : `${(value / 1000).toFixed(1)}k`;
}
