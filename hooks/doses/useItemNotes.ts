import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadItem } from '@/services/items/loadItems';

/** Empty while loading, and for a deleted item. */
export function useItemNotes(itemId: string): string {
  const { data: item } = useDatabaseQuery(['item', itemId], (services) =>
    loadItem(services, itemId),
  );
  return item?.notes ?? '';
}
