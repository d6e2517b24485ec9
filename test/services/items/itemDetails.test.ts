import { loadItem, loadItems } from '@/services/items/loadItems';
import { setItemLabel, setItemPackage } from '@/services/items/saveItem';
import { cacheLabel } from '@/services/labels/loadLabel';
import { createProfile } from '@/services/profiles/profiles';
import { createLabel } from '@/test/support/createLabel';
import { createPhone } from '@/test/support/reminders/createPhone';

test('a profile lists only its own items, by name', async () => {
  const phone = await createPhone();
  const other = await createProfile(phone.services, { name: 'Q' });
  await phone.saveItem({ name: 'Zinc' });
  await phone.saveItem({ name: 'aspirin' });
  await phone.saveItem({ name: 'Iron' }, { profileId: other.id });

  expect((await loadItems(phone.services, phone.profile.id)).map(({ name }) => name)).toEqual([
    'aspirin',
    'Zinc',
  ]);
});

test('an item can be linked to a label and unlinked', async () => {
  const { services, saveItem } = await createPhone();
  const label = createLabel();
  await cacheLabel(services, label);
  const { id } = await saveItem();
  await setItemLabel(services, id, label.id);
  expect((await loadItem(services, id))?.labelRecordId).toBe(label.id);

  await setItemLabel(services, id, null);
  expect((await loadItem(services, id))?.labelRecordId).toBeNull();
});

test('a lot is stored trimmed, with the expiry date', async () => {
  const { services, saveItem } = await createPhone();
  const { id } = await saveItem();
  await setItemPackage(services, id, { lot: ' A2291 ', expiryDate: '2028-01-31' });

  expect(await loadItem(services, id)).toMatchObject({ lot: 'A2291', expiryDate: '2028-01-31' });
});

test('invalid details change nothing', async () => {
  const phone = await createPhone();
  const { id: itemId } = await phone.saveItem();

  await expect(phone.saveItem({ times: ['25:00'] }, { itemId })).rejects.toThrow('Choose a time.');
  expect((await loadItem(phone.services, itemId))?.times).toEqual(['08:00', '20:00']);
});
