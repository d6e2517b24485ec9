import { getWordKeys } from '@/domain/allergies/words';

import type { ItemDetails } from './item';

type ItemIdentity = Pick<ItemDetails, 'name' | 'labelRecordId'>;

/** True when one name is the other, or its first words: "Metformin" and "metformin 500 mg". */
function isSameName(first: string, second: string): boolean {
  const [shorter, longer] = [getWordKeys(first), getWordKeys(second)].sort(
    (left, right) => left.length - right.length,
  );
  if (shorter.length === 0) return first === second;
  return shorter.every((key, index) => key === longer[index]);
}

/** Returns the first of `items` with the label or the name of `added`. */
export function findDuplicateItem<Existing extends ItemIdentity>(
  added: ItemIdentity,
  items: Existing[],
): Existing | undefined {
  return items.find(
    ({ name, labelRecordId }) =>
      (labelRecordId !== null && labelRecordId === added.labelRecordId) ||
      isSameName(name, added.name),
  );
}
