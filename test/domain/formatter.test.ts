import { getFormatter } from '@/domain/formatter';

const PREFERENCES = { locale: 'en-US', uses24HourClock: false, timeZone: 'America/Los_Angeles' };

test.each([
  [false, /^8:05\sPM$/],
  [true, /^20:05$/],
  [null, /^8:05\sPM$/],
])('with uses24HourClock %s, 20:05 is shown as %s', (uses24HourClock, expected) => {
  expect(getFormatter({ ...PREFERENCES, uses24HourClock }).formatTime('20:05')).toMatch(expected);
});

test('a date keeps its day west of UTC', () => {
  expect(getFormatter(PREFERENCES).formatDate('2027-03-01', 'withYear')).toBe('Mar 1, 2027');
});

test('an instant is shown in the device time zone', () => {
  const instant = new Date('2027-03-01T02:00:00Z');
  expect(getFormatter(PREFERENCES).formatInstantDate(instant, 'monthDay')).toBe('Feb 28');
});
