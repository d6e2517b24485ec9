import { toLocalDateTime } from '@/domain/wallClock';
import { answerDoses, undoDoses } from '@/services/doses/answerDoses';
import { loadToday } from '@/services/doses/loadToday';
import { resolveCourseOverrun } from '@/services/doses/missedDoses';
import { loadItem } from '@/services/items/loadItems';
import { previewSchedule } from '@/services/items/previewSchedule';
import { saveItem } from '@/services/items/saveItem';
import { createPhone, ITEM_A, type Phone } from '@/test/support/reminders/createPhone';

const FIVE_DAYS = { ...ITEM_A, courseStart: '2027-06-07', courseEnd: '2027-06-11' };
const FOUR_DOSES = { ...ITEM_A, courseStart: '2027-06-07', courseDoseCount: 4 };

async function listOpenTimes(phone: Phone) {
  return (await phone.listEvents()).filter(({ state }) => state === 'pending').map(toLocalDateTime);
}

describe('a dated course saved after its first dose', () => {
  const createLatePhone = () => createPhone({ now: '2027-06-07T10:00' });

  test('previews both choices', async () => {
    const { services } = await createLatePhone();

    expect(await previewSchedule(services, FIVE_DAYS)).toEqual({
      doseCount: 10,
      nextDose: { date: '2027-06-07', time: '20:00' },
      lastDose: { date: '2027-06-11', time: '20:00' },
      pastDoses: [{ date: '2027-06-07', time: '08:00' }],
      postponed: {
        doseCount: 10,
        nextDose: { date: '2027-06-07', time: '20:00' },
        lastDose: { date: '2027-06-12', time: '08:00' },
      },
    });
  });

  test('is not saved without a choice', async () => {
    const phone = await createLatePhone();
    const result = await saveItem(phone.services, {
      profileId: phone.profile.id,
      details: FIVE_DAYS,
    });

    expect(result.status).toBe('needsPastDoseChoice');
    expect(await phone.listEvents()).toEqual([]);
  });

  test('records the past dose when it was taken', async () => {
    const phone = await createLatePhone();
    const item = await phone.saveItem(FIVE_DAYS, { pastDoseChoice: 'taken' });

    expect(await phone.listEvents()).toHaveLength(10);
    expect((await loadItem(phone.services, item.id))?.course).toMatchObject({
      takenCount: 1,
      doseCount: 10,
      endDate: '2027-06-11',
    });
  });

  test('keeps its count and moves its end when it starts with the next dose', async () => {
    const phone = await createLatePhone();
    await phone.saveItem(FIVE_DAYS, { pastDoseChoice: 'startWithNext' });
    const times = await listOpenTimes(phone);

    expect([times.length, times[0], times.at(-1)]).toEqual([
      10,
      '2027-06-07T20:00',
      '2027-06-12T08:00',
    ]);
  });

  test('keeps the moved count through later edits, without asking again', async () => {
    const phone = await createLatePhone();
    const item = await phone.saveItem(FIVE_DAYS, { pastDoseChoice: 'startWithNext' });
    await phone.saveItem({ ...item, times: ['09:00', '21:00'] }, { itemId: item.id });

    expect(await listOpenTimes(phone)).toHaveLength(10);
  });
});

describe('a dose-count course', () => {
  async function createCourse() {
    const phone = await createPhone();
    const item = await phone.saveItem(FOUR_DOSES);
    const loadOverruns = async () =>
      (await loadToday(phone.services, phone.profile.id)).courseOverruns;
    const loadCourse = async () => (await loadItem(phone.services, item.id))?.course;
    return { phone, item, loadOverruns, loadCourse };
  }

  /** Misses the first dose and takes the other three. */
  async function overrunCourse() {
    const course = await createCourse();
    await course.phone.openAppAt('2027-06-07T12:00');
    for (const local of ['2027-06-07T20:00', '2027-06-08T08:00', '2027-06-08T20:00']) {
      expect(await course.loadOverruns()).toEqual([]);
      course.phone.advanceTo(local);
      await course.phone.takeDose(local);
    }
    return course;
  }

  test('begins with the next time when it starts today', async () => {
    const phone = await createPhone({ now: '2027-06-07T10:00' });
    await phone.saveItem(FOUR_DOSES);

    expect(await listOpenTimes(phone)).toEqual([
      '2027-06-07T20:00',
      '2027-06-08T08:00',
      '2027-06-08T20:00',
      '2027-06-09T08:00',
    ]);
  });

  test('counts the doses of earlier days that were taken', async () => {
    const phone = await createPhone({ now: '2027-06-08T10:00' });
    await phone.saveItem(FOUR_DOSES, { pastDoseChoice: 'taken' });

    expect(await listOpenTimes(phone)).toEqual(['2027-06-08T20:00']);
  });

  test('grows by a skipped dose and shrinks again on undo', async () => {
    const { phone, loadCourse } = await createCourse();
    const { id } = await phone.getEvent('2027-06-07T08:00');
    await answerDoses(phone.services, [id], { state: 'skipped' });
    expect((await loadCourse())?.lastDose).toEqual({ date: '2027-06-09', time: '08:00' });

    await undoDoses(phone.services, [id]);
    expect((await listOpenTimes(phone)).at(-1)).toBe('2027-06-08T20:00');
  });

  test('asks about missed doses once they carry it past its planned end', async () => {
    const { loadOverruns } = await overrunCourse();

    expect(await loadOverruns()).toMatchObject([
      { missedDoses: [{ date: '2027-06-07', time: '08:00' }] },
    ]);
  });

  test('ends when the missed doses were in fact taken', async () => {
    const { phone, item, loadCourse } = await overrunCourse();
    await resolveCourseOverrun(phone.services, item.id, 'taken');

    expect(await listOpenTimes(phone)).toEqual([]);
    expect(await loadCourse()).toMatchObject({ takenCount: 4, isFinished: true });
  });

  test('continues, without asking again, when they were really missed', async () => {
    const { phone, item, loadOverruns } = await overrunCourse();
    await resolveCourseOverrun(phone.services, item.id, 'missed');

    expect(await listOpenTimes(phone)).toEqual(['2027-06-09T08:00']);
    expect(await loadOverruns()).toEqual([]);
  });
});

test('an invalid schedule has no preview', async () => {
  const { services } = await createPhone();

  expect(await previewSchedule(services, { ...ITEM_A, times: [] })).toBeNull();
});

test('a dose more than 14 days away is still the next dose', async () => {
  const phone = await createPhone();
  await phone.saveItem({ times: ['08:00'], intervalDays: 30, courseStart: '2027-06-07' });
  await phone.takeDose('2027-06-07T08:00');

  expect(await phone.getNextDoseTime()).toBe('2027-07-07T08:00');
});

test('a dose day more than 14 days away keeps all its doses when the app is not opened', async () => {
  const phone = await createPhone();
  await phone.saveItem({ intervalDays: 30, courseStart: '2027-06-07' });
  await phone.openAppAt('2027-07-08T07:00');

  expect(await phone.listTimesOn('2027-07-07')).toEqual(['08:00', '20:00']);
});
