import type { LabelSummary, TableBlock, TextBlock } from '@/domain/label';

/** The label that a question is about. It is a copy, because the label cache evicts records. */
export type ChatLabel = Pick<LabelSummary, 'source' | 'id' | 'productName'>;

export interface PhoneNumber {
  label: string;
  number: string;
}

/** The stored layout of an answer. `ChatMessage.text` holds the same answer as plain text. */
export interface AnswerDetails {
  kind: 'help' | 'label' | 'pharmacist' | 'emergency' | 'unknown';
  /** Set for a label answer, which shows it and `quotes` instead of the plain text. */
  introduction: string | null;
  quotes: { heading: string; blocks: (TextBlock | TableBlock)[] }[];
  /** `screen` can name a screen that this version of the app lacks. */
  action: { label: string; screen: string } | null;
  phoneNumbers: PhoneNumber[];
  /** The question is about a label, and none was in context. */
  needsLabel: boolean;
}

export interface ChatMessage {
  id: string;
  profileId: string;
  role: 'user' | 'assistant';
  text: string;
  sourceRef: string | null;
  label: ChatLabel | null;
  /** Null for a question. */
  answer: AnswerDetails | null;
  createdAt: Date;
}

export function toChatLabel({ source, id, productName }: LabelSummary): ChatLabel {
  return { source, id, productName };
}
