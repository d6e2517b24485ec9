import { resolveTakenAt } from '@/domain/doses/resolveTakenAt';
import { parseLocalDateTime, toInstant, toMoment } from '@/domain/wallClock';

test.each([
  ['America/New_York', '2027-06-07T08:00', '2027-06-07T12:00Z'],
  ['America/New_York', '2027-03-14T01:59', '2027-03-14T06:59Z'],
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T05:30Z'],
  ['America/New_York', '2027-11-07T02:00', '2027-11-07T07:00Z'],
  ['America/Santiago', '2027-09-05T00:00', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-10-03T02:10', '2027-10-02T15:30Z'],
  ['Asia/Kathmandu', '2027-06-07T00:00', '2027-06-06T18:15Z'],
  ['Pacific/Kiritimati', '2027-06-07T00:00', '2027-06-06T10:00Z'],
])('in %s, %s is %s', (timeZone, local, expected) => {
  expect(toInstant(parseLocalDateTime(local), timeZone)).toEqual(new Date(expected));
});

test.each([
  ['2027-06-07T08:00', '08:05', '2027-06-07T08:05Z'],
  ['2027-06-07T08:00', '22:00', '2027-06-07T22:00Z'],
  ['2027-06-07T23:30', '00:20', '2027-06-08T00:20Z'],
  ['2027-06-07T00:15', '23:50', '2027-06-06T23:50Z'],
])('a dose due %s and taken at %s was taken at %s', (due, time, expected) => {
  const now = toMoment(new Date('2027-06-10T12:00Z'), 'UTC');

  expect(resolveTakenAt(parseLocalDateTime(due), time, now)).toEqual(new Date(expected));
});
