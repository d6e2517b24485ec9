import { getFormatter } from '@/domain/formatter';
import { getDefaultTimes, resizeTimes } from '@/domain/items/defaultTimes';
import { describeSchedule } from '@/domain/items/describeSchedule';
import { type ItemDetails, itemDetailsSchema, NEW_ITEM_DETAILS } from '@/domain/items/item';
import { MAX_TIMES_PER_DAY } from '@/domain/items/schedule';

const DETAILS = { ...NEW_ITEM_DETAILS, name: 'A' };

describe('itemDetailsSchema', () => {
  test.each<[Partial<ItemDetails>, string]>([
    [{ name: '  ' }, 'name'],
    [{ name: 'x'.repeat(121) }, 'name'],
    [{ times: [] }, 'times'],
    [{ times: ['08:00', '08:00'] }, 'times'],
    [{ times: ['8:00'] }, 'times'],
    [{ times: ['08:00:00'] }, 'times'],
    [{ daysOfWeek: [] }, 'daysOfWeek'],
    [{ intervalDays: 2 }, 'courseStart'],
    [{ intervalDays: 0, courseStart: '2027-06-07', courseEnd: '2027-06-08' }, 'intervalDays'],
    [{ courseStart: '2027-06-07', courseEnd: '2027-06-06' }, 'courseEnd'],
    [{ courseStart: '2027-06-07', courseEnd: '2040-06-07' }, 'courseEnd'],
    [{ courseStart: '2027-06-07', courseEnd: '2027-06-08', courseDoseCount: 4 }, 'courseEnd'],
    [{ courseStart: '2027-06-07', courseEnd: '2027-06-08', daysOfWeek: [5] }, 'daysOfWeek'],
    [{ courseStart: '2027-02-30', courseEnd: '2027-03-02' }, 'courseStart'],
    [{ courseStart: '', courseEnd: '2027-03-02' }, 'courseStart'],
    [{ courseStart: '2027-06-07', courseDoseCount: 2.5 }, 'courseDoseCount'],
    [{ supplyCount: -1 }, 'supplyCount'],
  ])('refuses %j with an error on %s', (details, field) => {
    const { error } = itemDetailsSchema.safeParse({ ...DETAILS, ...details });

    expect(new Set(error?.issues.map(({ path }) => path[0]))).toEqual(new Set([field]));
  });

  test('trims text and sorts times and days', () => {
    const details = {
      ...DETAILS,
      name: ' A ',
      lot: ' ',
      times: ['20:00', '08:00'],
      daysOfWeek: [5, 1, 1],
    };

    expect(itemDetailsSchema.parse(details)).toMatchObject({
      name: 'A',
      lot: null,
      times: ['08:00', '20:00'],
      daysOfWeek: [1, 5],
    });
  });

  test('drops the schedule of an as-needed item', () => {
    const details = { ...DETAILS, isAsNeeded: true, courseDoseCount: 4 };

    expect(itemDetailsSchema.parse(details)).toMatchObject({ times: [], courseDoseCount: null });
  });
});

describe('default times', () => {
  test('every count has that many distinct times', () => {
    for (let count = 1; count <= MAX_TIMES_PER_DAY; count++) {
      expect(new Set(getDefaultTimes(count)).size).toBe(count);
    }
  });

  test('unedited times follow the count', () => {
    expect(resizeTimes(['08:00', '20:00'], 3)).toEqual(['08:00', '14:00', '20:00']);
  });

  test.each([
    [['07:15'], ['07:15', '20:00']],
    [['21:00'], ['08:00', '21:00']],
    [
      ['07:15', '21:00'],
      ['07:15', '14:00', '21:00'],
    ],
  ])('edited times %j are kept, and the added time is far from them', (times, expected) => {
    expect(resizeTimes(times, times.length + 1)).toEqual(expected);
  });
});

test.each<[Partial<ItemDetails>, string]>([
  [{ times: ['08:00', '14:00', '20:00'] }, 'Every day at 08:00, 14:00 and 20:00'],
  [{ daysOfWeek: [1, 2, 3, 4, 5] }, 'Weekdays at 08:00'],
  [{ daysOfWeek: [1, 3] }, 'Mon, Wed at 08:00'],
  [{ daysOfWeek: [0] }, 'Every Sunday at 08:00'],
  [{ intervalDays: 3 }, 'Every 3 days at 08:00'],
  [{ isAsNeeded: true }, 'As needed'],
])('%j reads "%s"', (details, expected) => {
  const formatter = getFormatter({ locale: 'en-GB', uses24HourClock: true, timeZone: 'UTC' });

  expect(describeSchedule({ ...DETAILS, ...details }, formatter)).toBe(expected);
});
