import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

function createCachedFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

async function shareCsv(name: string) {
  await deviceFiles.shareText({ name, mimeType: 'text/csv', text: 'a,b' });
  return getSharedFile();
}

test('text is shared as a file with the given name', async () => {
  const file = await shareCsv('history.csv');

  expect([file.name, await file.text()]).toEqual(['history.csv', 'a,b']);
});

test('a PDF is shared under the given name, not the printer’s random one', async () => {
  const { uri } = createCachedFile('Print/random.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  await deviceFiles.sharePdf({ name: 'medicines.pdf', html: '<p></p>' });

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['medicines.pdf', '%PDF']);
});

test('an export deletes the previous one', async () => {
  const firstFile = await shareCsv('first.csv');

  await shareCsv('second.csv');

  expect(firstFile.exists).toBe(false);
});

test('temporary files include exports and leftover photos', async () => {
  const files = [await shareCsv('history.csv'), createCachedFile('Camera/label.jpg', 'photo')];

  deviceFiles.deleteTemporaryFiles();

  expect(files.map(({ exists }) => exists)).toEqual([false, false]);
});

test('a cancelled pick gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a picked file has the size of its copy', async () => {
  const { uri } = createCachedFile('DocumentPicker/backup.json', '{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'backup.json', lastModified: 0 }],
  });

  expect((await deviceFiles.pickFile())?.byteCount).toBe(2);
});
