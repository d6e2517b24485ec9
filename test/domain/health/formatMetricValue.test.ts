import { formatShortMetricValue, formatMetricValue } from '@/domain/health/formatMetricValue';

test.each([
  ['steps', 7419.6, ['7,420', '7.4k']],
  ['steps', 640, ['640', '640']],
  ['sleep', 430, ['7 hr 10 min', '7.2h']],
  ['sleep', 479.7, ['8 hr', '8.0h']],
  ['sleep', 45, ['45 min', '0.8h']],
  ['heartRate', 67.5, ['68 bpm', '68']],
] as const)('%s of %d reads as %j in full and for short', (metric, value, expected) => {
  expect([formatMetricValue(metric, value), formatShortMetricValue(metric, value)]).toEqual(
    expected,
  );
});
