import { devicePhotos, type Photos } from '@/device/photos';

/** In the browser a photo's URI is an object URL or a data URL, not a file. */
export const browserPhotos: Photos = {
  ...devicePhotos,
  createFormPart: async (uri) => (await fetch(uri)).blob(),
  deleteCopy: (uri) => URL.revokeObjectURL(uri),
};
