import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useFormatter } from '@/hooks/useClock';
import { describeError } from '@/services/describeError';

interface SavedCopyNoticeProps {
  fetchedAt: string;
  error: unknown;
  onRetry(): void;
}

/** Shown when the label on screen is the cached copy because the refresh failed. */
export function SavedCopyNotice({ fetchedAt, error, onRetry }: SavedCopyNoticeProps) {
  const fetchDate = useFormatter().formatInstantDate(new Date(fetchedAt), 'withYear');
  const { title, isOffline } = describeError(error);
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-offline-outline' : 'time-outline'}
      title={`Saved copy from ${fetchDate}`}
      message={isOffline ? 'You’re offline, so the label may have changed since.' : `${title}.`}
    >
      <TextLink label="Check for a newer label" icon="refresh" onPress={onRetry} />
    </Notice>
  );
}
