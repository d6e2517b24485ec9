import fc from 'fast-check';

const TIMES = [
  '00:00',
  '01:30',
  '02:30',
  '06:00',
  '08:00',
  '09:00',
  '12:00',
  '14:00',
  '20:00',
  '23:59',
];
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/Stockholm',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

const schedule = fc.record({
  times: fc.subarray(TIMES, { minLength: 1, maxLength: 4 }),
  daysOfWeek: fc.oneof(
    fc.constant([0, 1, 2, 3, 4, 5, 6]),
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  ),
  intervalDays: fc.constantFrom(null, null, null, 2, 3, 17),
  course: fc.constantFrom('none', 'none', 'dated', 'counted'),
  courseLength: fc.integer({ min: 7, max: 40 }),
  remindersOn: fc.constantFrom(true, true, true, true, false),
});

/** An index into a list of any length. */
const index = fc.nat({ max: 999 });

function createStep<Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  return {
    weight,
    arbitrary: fc.record(fields).map((values) => ({ type, ...(values as Fields) })),
  };
}

const step = fc.oneof(
  createStep('wait', 8, { minutes: fc.integer({ min: 1, max: 180 }) }),
  createStep('wait', 6, { minutes: fc.integer({ min: 181, max: 2 * 24 * 60 }) }),
  createStep('wait', 1, { minutes: fc.integer({ min: 3 * 24 * 60, max: 20 * 24 * 60 }) }),
  createStep('addItem', 2, { schedule }),
  createStep('editItem', 4, { schedule, index }),
  createStep('deleteItem', 1, { index }),
  createStep('answer', 6, { index, state: fc.constantFrom('taken', 'skipped' as const) }),
  createStep('undo', 2, { index }),
  createStep('respond', 6, { index, action: fc.constantFrom('taken', 'notYet', 'open' as const) }),
  createStep('restart', 2, {}),
  createStep('changeClock', 1, { minutes: fc.integer({ min: -180, max: 180 }) }),
  createStep('changeZone', 2, { timeZone: fc.constantFrom(...ZONES) }),
  createStep('setOnline', 2, { isOnline: fc.boolean() }),
);

export const scenarios = fc.record({
  // Each 60-day run crosses a daylight saving change in most of the zones.
  start: fc.constantFrom('2027-02-25T07:00', '2027-09-20T13:00'),
  schedules: fc.array(schedule, { minLength: 1, maxLength: 8, size: 'max' }),
  steps: fc.array(step, { minLength: 40, maxLength: 120, size: 'max' }),
});

type Value<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Generated> ? Generated : never;
export type Step = Value<typeof step>;
export type ScheduleChoice = Value<typeof schedule>;
