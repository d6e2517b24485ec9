import { sumSleepByDay } from '@/domain/health/sleep';

/** Each span is a start and an end in New York's summer time. */
function sumSleep(...spans: [string, string][]) {
  const toDate = (dayAndTime: string) => new Date(`2027-06-${dayAndTime}:00-04:00`);
  const intervals = spans.map(([start, end]) => ({ start: toDate(start), end: toDate(end) }));
  return sumSleepByDay(intervals, 'America/New_York');
}

test('a night belongs to the day it ends', () => {
  expect(sumSleep(['05T23:00', '06T07:00'])).toEqual([{ date: '2027-06-06', value: 480 }]);
});

test('a stage that ends before midnight stays with its night', () => {
  expect(sumSleep(['05T22:00', '05T23:30'], ['06T00:30', '06T06:00'])).toEqual([
    { date: '2027-06-06', value: 420 },
  ]);
});

test('time that several sources recorded counts once, in any order', () => {
  expect(
    sumSleep(['06T01:00', '06T02:00'], ['05T23:30', '06T07:30'], ['05T23:00', '06T07:00']),
  ).toEqual([{ date: '2027-06-06', value: 510 }]);
});

test('a nap adds to its own day', () => {
  expect(
    sumSleep(['05T23:00', '06T06:00'], ['06T14:00', '06T15:00'], ['06T23:00', '07T05:00']),
  ).toEqual([
    { date: '2027-06-06', value: 480 },
    { date: '2027-06-07', value: 360 },
  ]);
});

test('a sample with no duration is not a day with data', () => {
  expect(sumSleep(['06T07:00', '06T07:00'])).toEqual([]);
});

test('the night that daylight saving shortens has its real length', () => {
  const night = {
    start: new Date('2027-03-13T23:00:00-05:00'),
    end: new Date('2027-03-14T07:00:00-04:00'),
  };
  expect(sumSleepByDay([night], 'America/New_York')).toEqual([{ date: '2027-03-14', value: 420 }]);
});
