import type { HealthMetric } from './metrics';

const formatNumber = (value: number) => Math.round(value).toLocaleString('en-US');

function formatDuration(minutes: number): string {
  const hourCount = Math.floor(Math.round(minutes) / 60);
  const minuteCount = Math.round(minutes) % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Returns "7,420", "7 h 10 min" or "68 bpm". */
export function formatMetricValue(metric: HealthMetric, value: number): string {
  if (metric === 'sleep') return formatDuration(value);
  return metric === 'steps' ? formatNumber(value) : `${formatNumber(value)} bpm`;
}

/** Returns "7.4k", "7.2h" or "68", which fit under a bar. */
export function formatShortMetricValue(metric: HealthMetric, value: number): string {
  if (metric === 'sleep') return `${(value / 60).toFixed(1)}h`;
  return value < 1000 ? formatNumber(value) : `${(value / 1000).toFixed(1)}k`;
}
