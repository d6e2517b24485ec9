import { selectRecallChecks, upsertRecallCheck } from '@/db/recallCheckRepository';
import {
  type RecallCheck,
  type RecallFailure,
  createFailedCheck,
  createCheckFromResult,
} from '@/domain/findings/recallFinding';
import type { LabelReference, RecallCheckResult } from '@/domain/label';
import { checkRecalls } from '@/services/api';
import { ApiError } from '@/services/apiClient';
import type { Services } from '@/services/services';

/** The server answers within its own 8 seconds; the rest is for the network. */
const RECALL_TIMEOUT_MS = 11_000;

const FAILURES_BY_ERROR_CODE: Record<string, RecallFailure | undefined> = {
  offline: 'offline',
  rateLimited: 'busy',
  serverBusy: 'busy',
};

async function requestRecallResults(
  { api }: Services,
  labels: LabelReference[],
): Promise<{ results: RecallCheckResult[]; failure?: RecallFailure }> {
  try {
    const { data } = await checkRecalls({
      client: api,
      body: { labels: labels.map(({ source, id }) => ({ source, id })) },
      timeout: RECALL_TIMEOUT_MS,
      throwOnError: true,
    });
    return data;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { results: [], failure: FAILURES_BY_ERROR_CODE[error.code] };
  }
}

/** Checks cached `labels` and stores each outcome. A failed request is stored as a failure. */
export async function runRecallChecks(services: Services, labels: LabelReference[]): Promise<void> {
  const { results, failure = 'providerUnavailable' } = await requestRecallResults(services, labels);
  await services.database.write(async (connection) => {
    const ids = labels.map(({ id }) => id);
    const previousChecks = await selectRecallChecks(connection, ids);
    for (const id of ids) {
      const result = results.find((candidate) => candidate.id === id);
      const previous = previousChecks.get(id);
      await upsertRecallCheck(
        connection,
        result
          ? createCheckFromResult(result, services.clock.getNow(), previous)
          : createFailedCheck(id, failure, previous),
      );
    }
  });
}

export async function loadRecallCheck(
  { database }: Services,
  labelRecordId: string,
): Promise<RecallCheck | null> {
  const checks = await database.read((connection) =>
    selectRecallChecks(connection, [labelRecordId]),
  );
  return checks.get(labelRecordId) ?? null;
}
