import type { Connection } from '@/db/database';
import { selectItem } from '@/db/itemRepository';
import type { Item } from '@/domain/items/item';
import { DescribedError } from '@/services/describeError';

export async function requireItem(connection: Connection, itemId: string): Promise<Item> {
  const item = await selectItem(connection, itemId);
  if (item) return item;
  throw new DescribedError({
    title: 'This medicine is no longer in the Cabinet',
    message: 'It was removed, so nothing was changed.',
  });
}
