import { impactAsync } from 'expo-haptics';

import type { Item } from '@/domain/items/item';
import { type Action, useAction } from '@/hooks/useAction';
import { deleteItem, restoreItem } from '@/services/items/deleteItem';
import { showToast } from '@/stores/overlayStore';

/** Deletes an item and offers Undo in a toast. */
export function useDeleteItem(): Action<[Item]> {
  const restore = useAction(restoreItem);
  return useAction(async (services, item: Item) => {
    const deletion = await deleteItem(services, item.id);
    void impactAsync();
    showToast(`Deleted ${item.name}. Its history is kept.`, {
      label: 'Undo',
      onPress: () => restore.run(deletion),
    });
  });
}
