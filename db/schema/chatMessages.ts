import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AnswerDetails, ChatLabel, ChatMessage } from '@/domain/aura/chatMessage';

import { profiles } from './profiles';

/** The columns are documented on `ChatMessage`. A chat is ordered by rowid. */
export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    role: text().$type<ChatMessage['role']>().notNull(),
    text: text().notNull(),
    sourceRef: text(),
    label: text({ mode: 'json' }).$type<ChatLabel>(),
    answer: text({ mode: 'json' }).$type<AnswerDetails>(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('chat_messages_profile').on(table.profileId)],
);
