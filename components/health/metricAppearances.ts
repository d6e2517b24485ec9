export const METRIC_APPEARANCES = {
  steps: { title: 'Steps', icon: 'footsteps', tone: 'success', chartType: 'bar', unit: 'a day' },
  sleep: { title: 'Sleep', icon: 'moon', tone: 'accent', chartType: 'bar', unit: 'a night' },
  heartRate: {
    title: 'Heart rate',
    icon: 'heart',
    tone: 'danger',
    chartType: 'line',
    unit: 'average',
  },
} as const;
