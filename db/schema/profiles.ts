import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: text().notNull(),
  notes: text().notNull().default(''),
  isPrimary: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export const allergies = sqliteTable(
  'allergies',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    normalized: text().notNull(),
  },
  (table) => [uniqueIndex('allergies_profile_normalized').on(table.profileId, table.normalized)],
);
