import { desc, eq, sql } from 'drizzle-orm';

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

export async function deleteMessage(connection: Connection, id: string): Promise<void> {
  await connection.delete(chatMessages).where(eq(chatMessages.id, id));
}

export async function deleteMessages(connection: Connection, profileId: string): Promise<void> {
  await connection.delete(chatMessages).where(eq(chatMessages.profileId, profileId));
}
