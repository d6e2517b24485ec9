import { deleteLabels, selectLabel, selectUnusedLabelIds, upsertLabel } from '@/db/labelRepository';
import type { LabelRecord, LabelReference } from '@/domain/label';
import { getLabel } from '@/services/api';
import type { Services } from '@/services/services';

/** How many labels are kept besides those that an item or a linked barcode uses. */
export const MAX_UNUSED_LABEL_COUNT = 30;

export function loadCachedLabel({ database }: Services, id: string): Promise<LabelRecord | null> {
  return database.read((connection) => selectLabel(connection, id));
}

export function cacheLabel({ database }: Services, label: LabelRecord): Promise<void> {
  return database.write(async (connection) => {
    await upsertLabel(connection, label);
    const otherUnusedIds = await selectUnusedLabelIds(connection, label.id);
    await deleteLabels(connection, otherUnusedIds.slice(MAX_UNUSED_LABEL_COUNT - 1));
  });
}

/**
 * A match narrows its label to one product, but the cached copy serves every product on the label.
 * So `label` is stored without strengths, and only until `refreshLabel` has fetched the whole one.
 */
export async function cacheMatchedLabel(services: Services, label: LabelRecord): Promise<void> {
  if (await loadCachedLabel(services, label.id)) return;
  const activeIngredients = label.activeIngredients.map(({ name }) => ({ name, strength: null }));
  await cacheLabel(services, { ...label, strength: null, activeIngredients });
}

/** Fetches the current label and caches it. Rejects with `ApiError` and then keeps the cached copy. */
export async function refreshLabel(
  services: Services,
  { source, id }: LabelReference,
  signal?: AbortSignal,
): Promise<LabelRecord> {
  const { data } = await getLabel({
    client: services.api,
    path: { source, id },
    signal,
    throwOnError: true,
  });
  await cacheLabel(services, data);
  return data;
}
