import type { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';

import { type Action, useAction } from '@/hooks/useAction';
import { DescribedError } from '@/services/describeError';
import { preparePhoto } from '@/services/identification/lookUpPhoto';
import type { Services } from '@/services/services';
import { useScanStore } from '@/stores/scanStore';

import { startLookup } from './scanNavigation';

async function previewPhoto(services: Services, originalUri: string): Promise<void> {
  const uri = await preparePhoto(services, originalUri);
  startLookup({ kind: 'photo', uri, unknownBarcode: useScanStore.getState().unknownBarcode });
}

export function useTakePhoto(): Action<[CameraView | null]> {
  return useAction(async (services, camera) => {
    void impactAsync();
    const picture = await camera?.takePictureAsync().catch(() => null);
    if (!picture) {
      throw new DescribedError({ title: 'The photo wasn’t taken', message: 'Try again.' });
    }
    await previewPhoto(services, picture.uri);
  });
}

export function useChoosePhoto(): Action<[]> {
  return useAction(async (services) => {
    const uri = await services.photos.pickFromLibrary();
    if (uri) await previewPhoto(services, uri);
  });
}
