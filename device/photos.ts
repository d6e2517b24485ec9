import { launchImageLibraryAsync } from 'expo-image-picker';

export interface Photos {
  /** Resolves with the photo's URI, or null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
}

export const devicePhotos: Photos = {
  pickFromLibrary: async () => (await launchImageLibraryAsync()).assets?.[0].uri ?? null,
};
