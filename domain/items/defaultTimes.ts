import { countMinutesBetween, type LocalTime } from '@/domain/wallClock';

const DEFAULT_TIMES: LocalTime[][] = [
  ['08:00'],
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '16:00', '20:00'],
];

/** Returns suggested times for `count` doses a day, from 1 to MAX_TIMES_PER_DAY. */
export function getDefaultTimes(count: number): LocalTime[] {
  if (count <= DEFAULT_TIMES.length) return DEFAULT_TIMES[count - 1];
  // Whole hours, spread from 06:00 to 22:00.
  return Array.from({ length: count }, (_, index) => {
    const hour = 6 + Math.round((index * 16) / (count - 1));
    return `${String(hour).padStart(2, '0')}:00`;
  });
}

/** Changes the number of times. Times that the user has edited are kept. */
export function resizeTimes(times: LocalTime[], count: number): LocalTime[] {
  const isEdited = times.length > 0 && times.join() !== getDefaultTimes(times.length).join();
  if (!isEdited) return getDefaultTimes(count);

  const resized = times.slice(0, count);
  const getGap = (candidate: LocalTime) =>
    Math.min(...resized.map((time) => Math.abs(countMinutesBetween(time, candidate))));
  while (resized.length < count) {
    const candidates = [...getDefaultTimes(count)];
    resized.push(candidates.sort((first, second) => getGap(second) - getGap(first))[0]);
  }
  return resized.sort();
}
