import { selectLabelSummaries } from '@/db/labelRepository';
import type { LabelSummary } from '@/domain/label';
import type { Services } from '@/services/services';

/** Reads a cached label without its quotes, which can be 1 MB. */
export async function loadLabelSummary(
  { database }: Pick<Services, 'database'>,
  id: string,
): Promise<LabelSummary | null> {
  const summaries = await database.read((connection) => selectLabelSummaries(connection, [id]));
  return summaries.get(id) ?? null;
}
