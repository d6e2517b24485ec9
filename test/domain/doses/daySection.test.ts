import { getDaySection } from '@/domain/doses/daySection';
import { toDose } from '@/domain/doses/dose';
import { type DoseEvent, PENDING_EVENT_FIELDS } from '@/domain/doses/doseEvent';
import { toMoment } from '@/domain/wallClock';

const NOON = toMoment(new Date('2027-06-07T12:00Z'), 'UTC');

test.each([
  ['an unanswered dose at 11:00', { time: '11:00' }, 'due'],
  ['an unanswered dose at 08:00', { time: '08:00' }, 'missed'],
  ['a confirmed miss', { time: '08:00', state: 'missed', actedAt: NOON.instant }, 'earlier'],
  ['a taken dose', { time: '11:00', state: 'taken' }, 'earlier'],
  ['a dose taken early', { time: '13:00', state: 'taken' }, 'remaining'],
  ['an upcoming dose', { time: '20:00' }, 'remaining'],
])('at noon, %s is listed in its section', (_, fields, expected) => {
  const event = { ...PENDING_EVENT_FIELDS, date: NOON.date, ...fields } as DoseEvent;

  expect(getDaySection(toDose(event, NOON), NOON)).toBe(expected);
});
