import { and, desc, eq, inArray, ne, notExists } from 'drizzle-orm';

import type { LabelRecord, LabelSummary } from '@/domain/label';

import type { Connection } from './database';
import { items } from './schema/items';
import { labelRecords } from './schema/labels';
import { linkedBarcodes } from './schema/linkedBarcodes';

export async function upsertLabel(connection: Connection, label: LabelRecord): Promise<void> {
  const { sections, purpose, directions, warnings, fetchedAt, ...summary } = label;
  const row = {
    summary,
    quotes: { sections, purpose, directions, warnings },
    fetchedAt: new Date(fetchedAt),
  };
  await connection
    .insert(labelRecords)
    .values({ id: label.id, ...row })
    .onConflictDoUpdate({ target: labelRecords.id, set: row });
}

export async function selectLabel(connection: Connection, id: string): Promise<LabelRecord | null> {
  const [row] = await connection.select().from(labelRecords).where(eq(labelRecords.id, id));
  return row ? { ...row.summary, ...row.quotes, fetchedAt: row.fetchedAt.toISOString() } : null;
}

export async function selectLabelSummaries(
  connection: Connection,
  ids: string[],
): Promise<Map<string, LabelSummary>> {
  const rows = await connection
    .select({ summary: labelRecords.summary })
    .from(labelRecords)
    .where(inArray(labelRecords.id, ids));
  return new Map(rows.map(({ summary }) => [summary.id, summary]));
}

/** Returns the labels other than `excludedId` that no item or linked barcode uses, newest first. */
export async function selectUnusedLabelIds(
  connection: Connection,
  excludedId: string,
): Promise<string[]> {
  const isUnusedBy = (table: typeof items | typeof linkedBarcodes) =>
    notExists(connection.select().from(table).where(eq(table.labelRecordId, labelRecords.id)));
  const rows = await connection
    .select({ id: labelRecords.id })
    .from(labelRecords)
    .where(and(ne(labelRecords.id, excludedId), isUnusedBy(items), isUnusedBy(linkedBarcodes)))
    .orderBy(desc(labelRecords.fetchedAt));
  return rows.map(({ id }) => id);
}

export async function deleteLabels(connection: Connection, ids: string[]): Promise<void> {
  await connection.delete(labelRecords).where(inArray(labelRecords.id, ids));
}

/** Returns the labels that `linkedItems` refer to, by label id. */
export function selectItemLabels(
  connection: Connection,
  linkedItems: { labelRecordId: string | null }[],
): Promise<Map<string, LabelSummary>> {
  return selectLabelSummaries(
    connection,
    linkedItems.flatMap(({ labelRecordId }) => labelRecordId ?? []),
  );
}
