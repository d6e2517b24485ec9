import { count, eq } from 'drizzle-orm';

import type { Product } from '@/domain/labels/productIdentity';

import type { Connection } from './database';
import { linkedBarcodes } from './schema/linkedBarcodes';

export async function upsertLinkedBarcode(
  connection: Connection,
  gtin: string,
  product: Product,
): Promise<void> {
  const row = { labelRecordId: product.id, product };
  await connection
    .insert(linkedBarcodes)
    .values({ gtin, ...row })
    .onConflictDoUpdate({ target: linkedBarcodes.gtin, set: row });
}

export async function selectLinkedProduct(
  connection: Connection,
  gtin: string,
): Promise<Product | null> {
  const [row] = await connection.select().from(linkedBarcodes).where(eq(linkedBarcodes.gtin, gtin));
  return row?.product ?? null;
}

export async function countLinkedBarcodes(connection: Connection): Promise<number> {
  const [{ rowCount }] = await connection.select({ rowCount: count() }).from(linkedBarcodes);
  return rowCount;
}

export async function deleteLinkedBarcode(connection: Connection, gtin: string): Promise<void> {
  await connection.delete(linkedBarcodes).where(eq(linkedBarcodes.gtin, gtin));
}
