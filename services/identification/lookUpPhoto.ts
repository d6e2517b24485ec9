import { identifyPhoto } from '@/services/api';
import { DescribedError } from '@/services/describeError';
import type { Services } from '@/services/services';

import { type ScanOutcome, toScanOutcome } from './outcome';

/** Covers the upload on a slow mobile connection as well as the reading. */
const PHOTO_TIMEOUT_MS = 60_000;

/** Replaces the temporary file at `originalUri` with a small copy, and returns the copy's URI. */
export async function preparePhoto({ photos }: Services, originalUri: string): Promise<string> {
  try {
    return await photos.createShrunkCopy(originalUri);
  } catch {
    throw new DescribedError({
      title: 'That photo can’t be opened',
      message: 'Take a new photo of the label, or choose another one.',
    });
  } finally {
    photos.deleteCopy(originalUri);
  }
}

interface PhotoLookupOptions {
  signal?: AbortSignal;
  onUploaded?(): void;
}

export async function lookUpPhoto(
  services: Services,
  uri: string,
  { signal, onUploaded }: PhotoLookupOptions = {},
): Promise<ScanOutcome> {
  const photo = await services.photos.createFormPart(uri);
  const formData = new FormData();
  formData.append('photo', photo);
  const { data } = await identifyPhoto({
    client: services.api,
    body: { photo },
    // The generated serializer would turn React Native's file descriptor into JSON.
    bodySerializer: () => formData,
    // Without it axios sends a URL-encoded type, which Android's networking layer refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => progress === 1 && onUploaded?.(),
    timeout: PHOTO_TIMEOUT_MS,
    signal,
    throwOnError: true,
  });
  return toScanOutcome(services, data);
}
