import { answerDoses, correctDose, undoDoses } from '@/services/doses/answerDoses';
import { loadAdherence } from '@/services/doses/loadAdherence';
import { loadDay, loadDaySummaries } from '@/services/doses/loadDay';
import { loadHistoryItems, loadHistoryPage } from '@/services/doses/loadHistory';
import { loadToday } from '@/services/doses/loadToday';
import { logAsNeededDose } from '@/services/doses/logAsNeededDose';
import { deleteItem } from '@/services/items/deleteItem';
import { loadItem } from '@/services/items/loadItems';
import { createProfile } from '@/services/profiles/profiles';
import { createPhone } from '@/test/support/reminders/createPhone';

/** Monday: both taken. Tuesday: one taken. Wednesday: none. It is now Thursday 07:00. */
async function createHistory() {
  const phone = await createPhone();
  const item = await phone.saveItem();
  for (const local of ['2027-06-07T08:00', '2027-06-07T20:00', '2027-06-08T08:00']) {
    phone.advanceTo(local);
    await phone.takeDose(local);
  }
  await phone.openAppAt('2027-06-10T07:00');
  return { phone, item, services: phone.services, profileId: phone.profile.id };
}

describe('a day', () => {
  test('groups doses by period', async () => {
    const phone = await createPhone();
    await phone.saveItem({ times: ['01:00', '08:00', '11:59', '12:00', '17:00'] });
    const { periods } = await loadDay(phone.services, phone.profile.id, '2027-06-08');

    expect(periods.map(({ period, doses }) => [period, doses.length])).toEqual([
      ['night', 1],
      ['morning', 2],
      ['afternoon', 1],
      ['evening', 1],
    ]);
  });

  test('beyond the stored events is projected from the schedule', async () => {
    const phone = await createPhone();
    await phone.saveItem({ times: ['08:00'] });
    const { periods } = await loadDay(phone.services, phone.profile.id, '2027-06-25');

    expect(periods).toMatchObject([{ doses: [{ time: '08:00', isProjected: true }] }]);
  });

  test('has a status for the week strip', async () => {
    const { services, profileId } = await createHistory();
    const summaries = await loadDaySummaries(services, {
      profileId,
      from: '2027-06-06',
      to: '2027-06-10',
    });

    expect(Object.values(summaries).map((summary) => summary?.status)).toEqual([
      'complete',
      'partial',
      'missed',
      'upcoming',
    ]);
  });

  test('shows nothing of another profile', async () => {
    const { services } = await createHistory();
    const { id } = await createProfile(services, { name: 'Q' });

    expect(await loadDay(services, id, '2027-06-07')).toMatchObject({ periods: [], summary: null });
    expect(await loadToday(services, id)).toMatchObject({ nextDoses: [], items: [] });
  });
});

describe('recording', () => {
  test('take-all records the open doses at one time and leaves a skipped one', async () => {
    const phone = await createPhone();
    for (const name of ['A', 'B', 'C']) await phone.saveItem({ name });
    const doseIds = (await loadToday(phone.services, phone.profile.id)).nextDoses.map(
      ({ id }) => id,
    );
    await answerDoses(phone.services, [doseIds[0]], { state: 'skipped' });
    const result = await answerDoses(phone.services, doseIds, { state: 'taken' });

    expect(result).toEqual({
      status: 'recorded',
      doseIds: expect.arrayContaining(doseIds.slice(1)),
    });
    expect(
      (await loadDay(phone.services, phone.profile.id, '2027-06-07')).summary?.takenCount,
    ).toBe(2);
  });

  test('a correction to a future time is refused', async () => {
    const { phone, services } = await createHistory();
    const { id } = await phone.getEvent('2027-06-09T20:00');
    const takenAt = phone.parseInstant('2027-06-10T07:01');

    await expect(correctDose(services, id, { state: 'taken', takenAt })).rejects.toThrow(
      'That time hasn’t come yet',
    );
  });

  test('undo on an old dose makes it missed', async () => {
    const { phone, services } = await createHistory();
    await undoDoses(services, [(await phone.getEvent('2027-06-07T08:00')).id]);

    expect((await phone.getEvent('2027-06-07T08:00')).state).toBe('missed');
  });
});

describe('an as-needed item', () => {
  async function logDose() {
    const phone = await createPhone();
    const item = await phone.saveItem({ isAsNeeded: true, supplyCount: 20 });
    return { phone, item, doseId: await logAsNeededDose(phone.services, item.id) };
  }

  test('shows its last dose and has no reminders', async () => {
    const { phone, item } = await logDose();

    expect((await loadItem(phone.services, item.id))?.lastTakenAt).toEqual(
      phone.services.clock.getNow(),
    );
    expect(await phone.services.notifications.listPending()).toEqual([]);
  });

  test('counts a double tap once', async () => {
    const { phone, item, doseId } = await logDose();

    expect(await logAsNeededDose(phone.services, item.id)).toBe(doseId);
    expect((await loadItem(phone.services, item.id))?.supplyCount).toBe(19);
  });

  test('loses the dose on undo and regains its supply', async () => {
    const { phone, item, doseId } = await logDose();
    await undoDoses(phone.services, [doseId]);

    expect(await phone.listEvents()).toEqual([]);
    expect((await loadItem(phone.services, item.id))?.supplyCount).toBe(20);
  });
});

describe('history', () => {
  test('pages run from newest to oldest without a gap or repeat', async () => {
    const { services, profileId } = await createHistory();
    const first = await loadHistoryPage(services, { profileId, dayCount: 3 });
    const second = await loadHistoryPage(services, { profileId, dayCount: 3, to: first.nextTo! });

    expect([...first.days, ...second.days].map(({ date }) => date)).toEqual([
      '2027-06-09',
      '2027-06-08',
      '2027-06-07',
    ]);
    expect(second.nextTo).toBeNull();
  });

  test('can be filtered by item', async () => {
    const { phone, services, profileId } = await createHistory();
    const other = await phone.saveItem({ name: 'B', isAsNeeded: true });
    await logAsNeededDose(services, other.id);

    expect((await loadHistoryPage(services, { profileId, itemId: other.id })).days).toMatchObject([
      { doses: [{ itemName: 'B' }] },
    ]);
  });

  test('the share taken leaves out doses that are still open', async () => {
    const { services, profileId } = await createHistory();
    const query = { profileId, from: '2027-06-01', to: '2027-06-30' };

    expect(await loadAdherence(services, query)).toMatchObject({
      takenCount: 3,
      missedCount: 3,
      doseCount: 6,
      takenFraction: 0.5,
    });
  });

  test('the filter offers a deleted item only if it has history', async () => {
    const { phone, item, services, profileId } = await createHistory();
    const unused = await phone.saveItem({ name: 'B' });
    await deleteItem(services, item.id);
    await deleteItem(services, unused.id);

    expect(await loadHistoryItems(services, profileId)).toMatchObject([
      { name: 'A', archived: true },
    ]);
  });
});
