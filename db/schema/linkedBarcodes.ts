import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Product } from '@/domain/labels/productIdentity';

import { labelRecords } from './labels';

/** Barcodes that no official source lists, each with the product that the user confirmed. */
export const linkedBarcodes = sqliteTable('linked_barcodes', {
  gtin: text().primaryKey(),
  labelRecordId: text()
    .notNull()
    .references(() => labelRecords.id, { onDelete: 'cascade' }),
  product: text({ mode: 'json' }).$type<Product>().notNull(),
});
