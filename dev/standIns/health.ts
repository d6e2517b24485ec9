import type { DayRange, HealthSource } from '@/device/health/healthSource';
import { HEALTH_METRICS } from '@/domain/health/metrics';
import { addDays, HOUR_MS, MINUTE_MS, DAY_MS, toWallClock } from '@/domain/wallClock';
import { showToast } from '@/stores/overlayStore';

import { getScenario, setScenario } from '@/dev/scenario';

/** One value a day, oldest first. Null is a day without data. */
const STEP_COUNTS = [6240, 8410, 10_180, null, 7390, 8920, 1310];
const SLEEP_MINUTES = [425, 380, 490, 505, null, 410, 455];
const HEART_RATES = [68, 71, 66, null, 73, 69, 67];

/**
 * A week of made-up values. The scenario `health` can be `unavailable`, `updateRequired`, `denied`,
 * `stepsOnly`, `sparse`, `empty` or `failing`. `healthPermission` is `answered` once the prompt was shown.
 */
export function createHealthStandIn(): HealthSource {
  async function readSamples(values: (number | null)[]) {
    const scenario = await getScenario('health');
    if (scenario === 'failing') throw new Error('Health platform read failed');
    if (scenario === 'empty') return [];
    const samples = values.flatMap((value, dayIndex) =>
      value === null ? [] : { dayIndex, value },
    );
    return scenario === 'sparse' ? samples.slice(2, 3) : samples;
  }

  async function readDailyValues(values: (number | null)[], { start, timeZone }: DayRange) {
    const firstDate = toWallClock(start, timeZone).date;
    const samples = await readSamples(values);
    return samples.map(({ dayIndex, value }) => ({ date: addDays(firstDate, dayIndex), value }));
  }

  return {
    name: 'Sample Health',
    permissionDirections: 'In Sample Health, tap App permissions, then Doseleaf.',
    async getAvailability() {
      const scenario = await getScenario('health');
      return scenario === 'unavailable' || scenario === 'updateRequired' ? scenario : 'available';
    },
    async getReadableMetrics() {
      const scenario = await getScenario('health');
      if (scenario === 'denied' || !(await getScenario('healthPermission'))) return [];
      return scenario === 'stepsOnly' ? ['steps'] : [...HEALTH_METRICS];
    },
    requestPermission: () => setScenario('healthPermission', 'answered'),
    openApp: async () => showToast('In a release build, this opens the phone’s health app.'),
    readDailySteps: (range) => readDailyValues(STEP_COUNTS, range),
    readDailyHeartRate: (range) => readDailyValues(HEART_RATES, range),
    // The sleep range starts one day before the week.
    async readSleepIntervals({ start }) {
      return (await readSamples(SLEEP_MINUTES)).map(({ dayIndex, value }) => {
        const wakeTime = start.getTime() + (dayIndex + 1) * DAY_MS + 6.5 * HOUR_MS;
        return { start: new Date(wakeTime - value * MINUTE_MS), end: new Date(wakeTime) };
      });
    },
  };
}
