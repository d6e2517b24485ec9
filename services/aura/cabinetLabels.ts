import { selectActiveItems } from '@/db/itemRepository';
import { selectItemLabels } from '@/db/labelRepository';
import type { LabelSummary } from '@/domain/label';
import type { Services } from '@/services/services';

export interface CabinetLabel {
  itemId: string;
  itemName: string;
  label: LabelSummary;
}

/** Returns the profile's items that have a linked label, sorted by name. */
export function loadCabinetLabels(
  { database }: Services,
  profileId: string,
): Promise<CabinetLabel[]> {
  return database.read(async (connection) => {
    const items = await selectActiveItems(connection, profileId);
    const labelsById = await selectItemLabels(connection, items);
    return items
      .flatMap(({ id, name, labelRecordId }) => {
        const label = labelRecordId && labelsById.get(labelRecordId);
        return label ? { itemId: id, itemName: name, label } : [];
      })
      .sort((first, second) => first.itemName.localeCompare(second.itemName));
  });
}
