import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { returnToCamera } from '@/hooks/scan/scanNavigation';
import { useServices } from '@/hooks/useServices';
import { useScanStore } from '@/stores/scanStore';

import { LookupOutcome } from './LookupOutcome';
import { PhotoPreview } from './PhotoPreview';

/** Owns the capture that Scan handed over, and deletes a photo when the user leaves. */
export function LookupScreen() {
  const { photos } = useServices();
  const [capture] = useState(useScanStore.getState().capture);
  const [isPhotoConfirmed, setIsPhotoConfirmed] = useState(false);

  useEffect(() => {
    if (capture?.kind === 'photo') return () => photos.deleteCopy(capture.uri);
  }, [capture, photos]);

  if (!capture) return <Redirect href="/scan" />;
  if (capture.kind === 'photo' && !isPhotoConfirmed) {
    return (
      <PhotoPreview
        uri={capture.uri}
        onRetake={() => returnToCamera('label', capture.unknownBarcode)}
        onConfirm={() => setIsPhotoConfirmed(true)}
      />
    );
  }
  return <LookupOutcome capture={capture} />;
}
