import { correctDose, undoDoses } from '@/services/doses/answerDoses';
import { loadToday } from '@/services/doses/loadToday';
import { correctMissedDoses, loadPrecedingMisses } from '@/services/doses/missedDoses';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';

const MORNING = '2027-06-07T08:00';

async function createPhoneWithMiss() {
  const phone = await createPhone();
  await phone.saveItem();
  await phone.openAppAt('2027-06-07T10:30');
  return { phone, missedId: (await phone.getEvent(MORNING)).id };
}

async function loadMissesBeforeNextDose({ services, profile }: Phone) {
  return loadPrecedingMisses(services, (await loadToday(services, profile.id)).nextDoses);
}

describe('the miss before the next dose', () => {
  test('is offered', async () => {
    const { phone, missedId } = await createPhoneWithMiss();

    expect(await loadMissesBeforeNextDose(phone)).toMatchObject([{ id: missedId }]);
  });

  test('is not offered once the user has confirmed it', async () => {
    const { phone, missedId } = await createPhoneWithMiss();
    await correctDose(phone.services, missedId, { state: 'missed' });

    expect(await loadMissesBeforeNextDose(phone)).toEqual([]);
  });

  test('is not offered when only one of two items has one', async () => {
    const { phone } = await createPhoneWithMiss();
    await phone.saveItem({ name: 'B' });

    expect(await loadMissesBeforeNextDose(phone)).toEqual([]);
  });

  test('is not offered after 24 hours', async () => {
    const phone = await createPhone();
    await phone.saveItem({ times: ['08:00'], daysOfWeek: [1] });
    await phone.openAppAt('2027-06-08T09:00');

    expect(await loadMissesBeforeNextDose(phone)).toEqual([]);
  });
});

test('a corrected miss is taken at its scheduled time', async () => {
  const { phone, missedId } = await createPhoneWithMiss();
  await correctMissedDoses(phone.services, [missedId]);

  expect(await phone.getEvent(MORNING)).toMatchObject({
    state: 'taken',
    actedAt: phone.parseInstant(MORNING),
  });
});

test('undoing the correction makes the dose missed again', async () => {
  const { phone, missedId } = await createPhoneWithMiss();
  await correctMissedDoses(phone.services, [missedId]);
  await undoDoses(phone.services, [missedId]);

  expect(await phone.getEvent(MORNING)).toMatchObject({ state: 'missed', actedAt: null });
});
