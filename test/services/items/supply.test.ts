import type { ItemDetails } from '@/domain/items/item';
import { correctDose, undoDoses } from '@/services/doses/answerDoses';
import { addSupply } from '@/services/items/addSupply';
import { loadItem } from '@/services/items/loadItems';
import { createPhone } from '@/test/support/reminders/createPhone';

const MORNING = '2027-06-07T08:00';

async function createSuppliedItem(details: Partial<ItemDetails>) {
  const phone = await createPhone();
  const item = await phone.saveItem(details);
  const loadSupply = async () => (await loadItem(phone.services, item.id))?.supply;
  const listRefillNotices = () =>
    phone.services.notifications
      .getDeliveries()
      .filter(({ identifier }) => identifier.startsWith('refill:'));
  return { phone, item, loadSupply, listRefillNotices };
}

test('taking a dose lowers the supply and undo restores it', async () => {
  const { phone, loadSupply } = await createSuppliedItem({ supplyCount: 30 });
  const doseId = await phone.takeDose(MORNING);
  expect(await loadSupply()).toEqual({ doseCount: 29, dayCount: 14, needsRefill: false });

  await undoDoses(phone.services, [doseId]);
  expect((await loadSupply())?.doseCount).toBe(30);
});

test('an empty supply stays at zero through a dose and its undo', async () => {
  const { phone, loadSupply } = await createSuppliedItem({ supplyCount: 0 });
  await undoDoses(phone.services, [await phone.takeDose(MORNING)]);

  expect((await loadSupply())?.doseCount).toBe(0);
});

test('correcting a dose from before the count leaves the supply alone', async () => {
  const { phone, item, loadSupply } = await createSuppliedItem({});
  await phone.openAppAt('2027-06-07T12:00');
  await phone.saveItem({ supplyCount: 30 }, { itemId: item.id });
  const { id } = await phone.getEvent(MORNING);
  await correctDose(phone.services, id, { state: 'taken', takenAt: phone.parseInstant(MORNING) });

  expect((await loadSupply())?.doseCount).toBe(30);
});

test('one refill notice is sent when a week’s supply is left', async () => {
  const { phone, listRefillNotices } = await createSuppliedItem({ supplyCount: 16 });
  await phone.takeDose(MORNING);
  await phone.openAppAt('2027-06-07T20:00');
  await phone.takeDose('2027-06-07T20:00');
  phone.advanceTo('2027-06-08T07:00');

  expect(listRefillNotices()).toMatchObject([
    { title: 'Time to refill A', body: '15 doses left.' },
  ]);
});

test('a supply that covers the rest of a course needs no refill', async () => {
  const { loadSupply } = await createSuppliedItem({
    supplyCount: 10,
    courseStart: '2027-06-07',
    courseEnd: '2027-06-11',
  });

  expect((await loadSupply())?.needsRefill).toBe(false);
});

test('a refill adds to what is left and cancels the pending notice', async () => {
  const { phone, item, loadSupply, listRefillNotices } = await createSuppliedItem({
    supplyCount: 4,
  });
  await addSupply(phone.services, item.id, 60);
  await phone.reconcileAfterWrite();
  phone.advanceTo('2027-06-07T07:30');

  expect(await loadSupply()).toMatchObject({ doseCount: 64, needsRefill: false });
  expect(listRefillNotices()).toEqual([]);
});
