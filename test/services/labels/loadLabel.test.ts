import { NEW_ITEM_DETAILS } from '@/domain/items/item';
import { linkBarcode } from '@/services/identification/linkedBarcodes';
import { saveItem } from '@/services/items/saveItem';
import {
  cacheLabel,
  loadCachedLabel,
  MAX_UNUSED_LABEL_COUNT,
  refreshLabel,
} from '@/services/labels/loadLabel';
import { createProfile } from '@/services/profiles/profiles';
import type { Services } from '@/services/services';
import { createLabel } from '@/test/support/createLabel';
import { createTestServices } from '@/test/support/createTestServices';

const OLD_LABEL = createLabel({ id: 'old', fetchedAt: '2026-01-01T00:00:00.000Z' });

async function createServicesWithOldLabel() {
  const services = await createTestServices();
  await cacheLabel(services, OLD_LABEL);
  return services;
}

async function cacheNewerLabels(services: Services, labelCount: number) {
  for (let index = 0; index < labelCount; index += 1) {
    await cacheLabel(services, createLabel({ id: `new-${index}` }));
  }
}

test('an unused label is kept up to the limit and removed past it', async () => {
  const services = await createServicesWithOldLabel();
  await cacheNewerLabels(services, MAX_UNUSED_LABEL_COUNT - 1);
  expect(await loadCachedLabel(services, OLD_LABEL.id)).toEqual(OLD_LABEL);
  await cacheNewerLabels(services, MAX_UNUSED_LABEL_COUNT);
  expect(await loadCachedLabel(services, OLD_LABEL.id)).toBeNull();
});

test('the label that was just cached is kept whatever its fetch date', async () => {
  const services = await createTestServices();
  await cacheNewerLabels(services, MAX_UNUSED_LABEL_COUNT);
  await cacheLabel(services, OLD_LABEL);
  expect(await loadCachedLabel(services, OLD_LABEL.id)).toEqual(OLD_LABEL);
});

test('the label of an item is never removed', async () => {
  const services = await createServicesWithOldLabel();
  const profile = await createProfile(services, { name: 'Sam' });
  const details = { ...NEW_ITEM_DETAILS, name: 'Loratadine', labelRecordId: OLD_LABEL.id };
  await saveItem(services, { profileId: profile.id, details });
  await cacheNewerLabels(services, MAX_UNUSED_LABEL_COUNT);
  expect(await loadCachedLabel(services, OLD_LABEL.id)).toEqual(OLD_LABEL);
});

test('the label of a linked barcode is never removed', async () => {
  const services = await createServicesWithOldLabel();
  await linkBarcode(services, '00036000291452', OLD_LABEL);
  await cacheNewerLabels(services, MAX_UNUSED_LABEL_COUNT);
  expect(await loadCachedLabel(services, OLD_LABEL.id)).toEqual(OLD_LABEL);
});

test('a failed refresh keeps the cached copy', async () => {
  const services = await createServicesWithOldLabel();
  await expect(refreshLabel(services, OLD_LABEL)).rejects.toMatchObject({ code: 'offline' });
  expect(await loadCachedLabel(services, OLD_LABEL.id)).toEqual(OLD_LABEL);
});
