import type { Recall, RecallCheckResult } from '@/domain/label';
import type { LocalDate } from '@/domain/wallClock';

import { getLotStatus, type LotStatus } from './lots';

export const RECALL_FAILURES = [
  'offline',
  'busy',
  'providerUnavailable',
  'labelUnavailable',
  'incompleteData',
  'noIdentifiers',
  'notStored',
] as const;

export type RecallFailure = (typeof RECALL_FAILURES)[number];

/** The stored state of one label's recall check. */
export interface RecallCheck {
  labelRecordId: string;
  recalls: Recall[];
  /** When FDA last updated the data that `recalls` came from. */
  dataDate: LocalDate | null;
  /** The last check that completed, or null when none has. */
  checkedAt: Date | null;
  /** Why the latest attempt failed, or null when it completed. */
  failure: RecallFailure | null;
}

export interface RecallFinding extends Pick<RecallCheck, 'dataDate' | 'checkedAt'> {
  status: RecallCheckResult['status'];
  failure: RecallFailure | 'noLabel' | 'neverChecked' | null;
  /** Open recalls, and terminated ones that name the package's lot. */
  current: { recall: Recall; lotStatus: LotStatus }[];
  earlier: Recall[];
}

/** A failed attempt keeps the recalls found before, so that a finding never disappears unseen. */
export function createFailedCheck(
  labelRecordId: string,
  failure: RecallFailure,
  previous?: RecallCheck,
): RecallCheck {
  return { labelRecordId, recalls: [], dataDate: null, checkedAt: null, ...previous, failure };
}

export function createCheckFromResult(
  result: RecallCheckResult,
  now: Date,
  previous?: RecallCheck,
): RecallCheck {
  if (result.status === 'notChecked') {
    return createFailedCheck(result.id, result.notCheckedReason ?? 'providerUnavailable', previous);
  }
  const { id, recalls, dataDate } = result;
  return { labelRecordId: id, recalls, dataDate, checkedAt: now, failure: null };
}

export function createUncheckedFinding(failure: 'noLabel' | 'neverChecked'): RecallFinding {
  return {
    status: 'notChecked',
    failure,
    current: [],
    earlier: [],
    dataDate: null,
    checkedAt: null,
  };
}

export function getRecallFinding(
  check: RecallCheck | undefined,
  lot: string | null,
): RecallFinding {
  if (!check) return createUncheckedFinding('neverChecked');

  const current: RecallFinding['current'] = [];
  const earlier: Recall[] = [];
  for (const recall of check.recalls) {
    const lotStatus = getLotStatus(recall.codeInfo, lot);
    if (recall.isTerminated && lotStatus !== 'named') earlier.push(recall);
    else current.push({ recall, lotStatus });
  }
  const { failure, dataDate, checkedAt } = check;
  const statusWithoutRecall = failure ? 'notChecked' : 'noneFound';
  const status = current.length > 0 ? 'found' : statusWithoutRecall;
  return { status, failure, current, earlier, dataDate, checkedAt };
}
