import { and, eq, sql } from 'drizzle-orm';

import type { Item } from '@/domain/items/item';

import type { Connection } from './database';
import { items } from './schema/items';

/** Returns the items that are not deleted, of one profile or of all, in order of creation. */
export function selectActiveItems(connection: Connection, profileId?: string): Promise<Item[]> {
  return connection
    .select()
    .from(items)
    .where(and(eq(items.archived, false), profileId ? eq(items.profileId, profileId) : undefined))
    .orderBy(sql`rowid`);
}

/** Includes deleted items. */
export function selectProfileItems(connection: Connection, profileId: string): Promise<Item[]> {
  return connection.select().from(items).where(eq(items.profileId, profileId));
}

export async function selectItem(connection: Connection, id: string): Promise<Item | null> {
  const [item] = await connection.select().from(items).where(eq(items.id, id));
  return item ?? null;
}

export async function upsertItem(connection: Connection, item: Item): Promise<void> {
  await connection.insert(items).values(item).onConflictDoUpdate({ target: items.id, set: item });
}

export async function updateItem(
  connection: Connection,
  id: string,
  changes: Partial<Item>,
): Promise<void> {
  await connection.update(items).set(changes).where(eq(items.id, id));
}

/** Includes deleted items. */
export async function selectAllItemIds(connection: Connection): Promise<string[]> {
  const rows = await connection.select({ id: items.id }).from(items);
  return rows.map(({ id }) => id);
}
