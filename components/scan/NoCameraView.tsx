import type { ComponentProps } from 'react';

import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StateView } from '@/components/ui/StateView';
import { openSearch } from '@/hooks/scan/scanNavigation';
import { useChoosePhoto } from '@/hooks/scan/usePhotoCapture';

type NoCameraReason = 'notAsked' | 'denied' | 'failed';

const STATES: Record<NoCameraReason, ComponentProps<typeof StateView> & { actionLabel: string }> = {
  notAsked: {
    icon: 'scan',
    title: 'Scan a barcode or label',
    message: 'Barcodes are read on your phone. A photo is sent only to be read, and not kept.',
    actionLabel: 'Turn on the camera',
  },
  denied: {
    icon: 'videocam-off-outline',
    tone: 'warning',
    title: 'Camera access is off',
    message: 'To scan, allow the camera for Doseleaf in Settings. You can also type the name.',
    actionLabel: 'Open Settings',
  },
  failed: {
    icon: 'videocam-off-outline',
    tone: 'warning',
    title: 'The camera didn’t start',
    message: 'Another app may be using it. You can also type the name.',
    actionLabel: 'Try again',
  },
};

interface NoCameraViewProps {
  reason: NoCameraReason;
  onAction(): void;
}

/** Explains why there is no camera picture, and offers the ways that need none. */
export function NoCameraView({ reason, onAction }: NoCameraViewProps) {
  const { actionLabel, ...state } = STATES[reason];
  const choosePhoto = useChoosePhoto();
  return (
    <TabScreen title="Scan">
      <StateView {...state}>
        <Button label={actionLabel} onPress={onAction} />
        <ButtonRow>
          <Button label="Type a name" variant="outline" onPress={openSearch} />
          <Button
            label="Choose a photo"
            variant="outline"
            isLoading={choosePhoto.isRunning}
            onPress={choosePhoto.run}
          />
        </ButtonRow>
      </StateView>
    </TabScreen>
  );
}
