import { inArray } from 'drizzle-orm';

import type { RecallCheck } from '@/domain/findings/recallFinding';

import type { Connection } from './database';
import { recallChecks } from './schema/recallChecks';

export async function selectRecallChecks(
  connection: Connection,
  labelRecordIds: string[],
): Promise<Map<string, RecallCheck>> {
  const rows = await connection
    .select()
    .from(recallChecks)
    .where(inArray(recallChecks.labelRecordId, labelRecordIds));
  return new Map(rows.map((row) => [row.labelRecordId, row]));
}

export async function upsertRecallCheck(connection: Connection, check: RecallCheck): Promise<void> {
  await connection
    .insert(recallChecks)
    .values(check)
    .onConflictDoUpdate({ target: recallChecks.labelRecordId, set: check });
}
