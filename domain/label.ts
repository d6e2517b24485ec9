import type { LabelRecord } from '@/services/api/types.gen';

export type {
  Candidate,
  LabelRecord,
  LabelReference,
  LabelSection,
  Recall,
  RecallCheckResult,
  TableBlock,
  TextBlock,
} from '@/services/api/types.gen';

export type LabelSource = LabelRecord['source'];
export type ProductKind = LabelRecord['kind'];
export type LabelQuotes = Pick<LabelRecord, 'sections' | 'purpose' | 'directions' | 'warnings'>;
export type LabelSummary = Omit<LabelRecord, keyof LabelQuotes | 'fetchedAt'>;
