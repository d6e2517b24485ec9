import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { isCodeQuery } from '@/domain/labels/searchQuery';
import { returnToCamera } from '@/hooks/scan/scanNavigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoSearchResultsProps {
  query: string;
  canScanInstead: boolean;
}

export function NoSearchResults({ query, canScanInstead }: NoSearchResultsProps) {
  const { title, message } = isCodeQuery(query)
    ? {
        title: 'No label lists this code',
        message: 'Many products have no code on file. Check the digits, or type the name instead.',
      }
    : {
        title: 'No label has this name',
        message: 'Check the spelling, or try the active ingredient. Only U.S. labels are searched.',
      };
  useAnnouncement(title);
  return (
    <StateView icon="search" tone="neutral" title={title} message={message}>
      {canScanInstead && (
        <Button
          label="Photograph the label"
          icon="camera-outline"
          variant="outline"
          onPress={() => returnToCamera('label')}
        />
      )}
    </StateView>
  );
}
