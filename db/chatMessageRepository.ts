import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';

import type { ChatMessage } from '@/domain/aura/chatMessage';

import type { Connection } from './database';
import { chatMessages } from './schema/chatMessages';

/** Returns the newest message first. */
export function selectLatestMessages(
  connection: Connection,
  profileId: string,
  limit: number,
): Promise<ChatMessage[]> {
  return connection
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.profileId, profileId))
    .orderBy(desc(sql`rowid`))
    .limit(limit);
}

export async function insertMessage(connection: Connection, message: ChatMessage): Promise<void> {
  await connection.insert(chatMessages).values(message);
}

/** Returns the message `id` and the later ones of its chat, oldest first. Empty if it was deleted. */
export function selectMessagesFrom(
  connection: Connection,
  { id, profileId }: ChatMessage,
): Promise<ChatMessage[]> {
  const firstRowId = sql`(SELECT rowid FROM ${chatMessages} WHERE id = ${id})`;
  return connection
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.profileId, profileId), gte(sql`rowid`, firstRowId)))
    .orderBy(sql`rowid`);
}

/** A chat is ordered by rowid, so `laterMessages` are inserted again after `message`. */
export async function insertMessageBefore(
  connection: Connection,
  message: ChatMessage,
  laterMessages: ChatMessage[],
): Promise<void> {
  const laterIds = laterMessages.map(({ id }) => id);
  await connection.delete(chatMessages).where(inArray(chatMessages.id, laterIds));
  for (const row of [message, ...laterMessages]) await insertMessage(connection, row);
}

export async function deleteMessages(connection: Connection, profileId: string): Promise<void> {
  await connection.delete(chatMessages).where(eq(chatMessages.profileId, profileId));
}
