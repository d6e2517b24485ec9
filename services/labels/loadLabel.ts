import { selectLabel, upsertLabel } from '@/db/labelRepository';
import type { LabelRecord, LabelReference } from '@/domain/label';
import { getLabel } from '@/services/api';
import type { Services } from '@/services/services';

export function loadCachedLabel({ database }: Services, id: string): Promise<LabelRecord | null> {
  return database.read((connection) => selectLabel(connection, id));
}

export function cacheLabel({ database }: Services, label: LabelRecord): Promise<void> {
  return database.write((connection) => upsertLabel(connection, label));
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
