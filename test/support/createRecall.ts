import type { Recall, RecallCheckResult } from '@/domain/label';

export function createRecall(overrides: Partial<Recall> = {}): Recall {
  return {
    recallNumber: 'D-0001-2027',
    matchedBy: 'code',
    isTerminated: false,
    classification: 'Class II',
    reason: 'Failed dissolution specifications.',
    recallingFirm: 'Sample Labs',
    productDescription: 'Sample Allergy Relief',
    codeInfo: 'Lot A2291',
    initiationDate: '2027-05-01',
    ...overrides,
  };
}

export function createRecallResult(recalls: Recall[], id = 'label-1'): RecallCheckResult {
  const status = recalls.some(({ isTerminated }) => !isTerminated) ? 'found' : 'noneFound';
  return {
    source: 'drugLabel',
    id,
    status,
    recalls,
    notCheckedReason: null,
    dataDate: '2027-06-02',
  };
}
