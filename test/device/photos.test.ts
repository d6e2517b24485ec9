import { ImageManipulator } from 'expo-image-manipulator';

import { devicePhotos } from '@/device/photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j is resized by %j', async (size, expectedCalls) => {
  const image = { ...size, saveAsync: async () => ({ uri: 'file:///small.jpg' }), release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);

  await devicePhotos.createShrunkCopy('file:///photo.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});
