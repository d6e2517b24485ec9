import type { Item } from '@/domain/items/item';
import { type Action, useAction } from '@/hooks/useAction';
import { setItemLabel } from '@/services/items/saveItem';
import { showToast } from '@/stores/overlayStore';

/** Takes effect at once, as linking does, and offers Undo in a toast. */
export function useUnlinkLabel(): Action<[Item]> {
  const relink = useAction(setItemLabel);
  return useAction(async (services, { id, labelRecordId }: Item) => {
    await setItemLabel(services, id, null);
    showToast('Label unlinked', { label: 'Undo', onPress: () => relink.run(id, labelRecordId) });
  });
}
