import { Notice } from '@/components/ui/Notice';

/** A missing word can be the difference between two medicines: Tylenol 3 contains codeine. */
export function UnmatchedWordsNotice({ words }: { words: string[] }) {
  if (words.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title={`No exact match for “${words.join(' ')}”`}
      message="These may be different products. Compare them with your package."
    />
  );
}
