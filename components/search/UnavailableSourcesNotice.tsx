import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { LabelSource } from '@/domain/label';

const MESSAGES: Record<LabelSource, string> = {
  drugLabel: 'The FDA’s service isn’t answering, so drugs may be missing.',
  supplementLabel: 'The NIH’s service isn’t answering, so supplements may be missing.',
};

interface UnavailableSourcesNoticeProps {
  sources: LabelSource[];
  onRetry(): void;
}

export function UnavailableSourcesNotice({ sources, onRetry }: UnavailableSourcesNoticeProps) {
  if (sources.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      title="This list is incomplete"
      message={sources.map((source) => MESSAGES[source]).join(' ')}
    >
      <Button label="Try again" variant="outline" size="small" onPress={onRetry} />
    </Notice>
  );
}
