import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The server reads text at this size, so more pixels would only slow the upload. */
const MAX_SIDE_LENGTH = 2048;
const JPEG_QUALITY = 0.85;

/** Every URI is a temporary copy in the app's cache, which the caller must delete. */
export interface Photos {
  /** Resolves with the photo's URI, or null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Resolves with the URI of an upright JPEG that has no EXIF data, and so no location. */
  createShrunkCopy(uri: string): Promise<string>;
  /** Returns the value that `FormData` needs to upload the JPEG at `uri`. */
  createFormPart(uri: string): Promise<Blob>;
  deleteCopy(uri: string): void;
}

async function createShrunkCopy(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE_LENGTH) {
    context.resize(width > height ? { width: MAX_SIDE_LENGTH } : { height: MAX_SIDE_LENGTH });
  }
  const shrunk = await context.renderAsync();
  const copy = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A full-size bitmap holds tens of megabytes that the garbage collector does not see.
  [original, shrunk, context].forEach((nativeObject) => nativeObject.release());
  return copy.uri;
}

export const devicePhotos: Photos = {
  pickFromLibrary: async () => (await launchImageLibraryAsync()).assets?.[0].uri ?? null,
  createShrunkCopy,
  // React Native's FormData takes this descriptor in place of a Blob and streams the file.
  createFormPart: async (uri) =>
    ({ uri, name: 'label.jpg', type: 'image/jpeg' }) as unknown as Blob,
  deleteCopy(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
