import { DescribedError } from '@/services/describeError';
import { lookUpPhoto, preparePhoto } from '@/services/identification/lookUpPhoto';
import { createIdentification } from '@/test/support/createIdentification';
import { createTestServices } from '@/test/support/createTestServices';

function createPhotos() {
  return {
    pickFromLibrary: jest.fn(),
    createShrunkCopy: jest.fn().mockResolvedValue('file:///small.jpg'),
    createFormPart: jest.fn().mockResolvedValue(new Blob(['jpeg'])),
    deleteCopy: jest.fn(),
  };
}

test('the full-size photo is deleted once it is shrunk', async () => {
  const services = await createTestServices({ photos: createPhotos() });
  expect(await preparePhoto(services, 'file:///large.jpg')).toBe('file:///small.jpg');
  expect(services.photos.deleteCopy.mock.calls).toEqual([['file:///large.jpg']]);
});

test('a file that is not a photo is explained and deleted', async () => {
  const services = await createTestServices({ photos: createPhotos() });
  services.photos.createShrunkCopy.mockRejectedValue(new Error('Cannot decode'));
  await expect(preparePhoto(services, 'file:///notes.txt')).rejects.toBeInstanceOf(DescribedError);
  expect(services.photos.deleteCopy).toHaveBeenCalledWith('file:///notes.txt');
});

test('the photo is uploaded as multipart form data', async () => {
  const services = await createTestServices({ photos: createPhotos() });
  services.server.setHandler('POST /v1/identifications/photo', () => ({
    body: createIdentification(),
  }));
  await lookUpPhoto(services, 'file:///small.jpg');
  const [{ body, headers }] = services.server.requests;
  expect(body).toBeInstanceOf(FormData);
  expect(headers.getContentType()).toBe('multipart/form-data');
});
