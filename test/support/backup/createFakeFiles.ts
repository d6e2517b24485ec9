import type { Files, PickedFile } from '@/device/files';

export function createFakeFiles() {
  return {
    shareText: jest.fn<Promise<void>, Parameters<Files['shareText']>>(),
    sharePdf: jest.fn<Promise<void>, Parameters<Files['sharePdf']>>(),
    pickFile: jest.fn<Promise<PickedFile | null>, []>(),
    deleteTemporaryFiles: jest.fn(),
  };
}

export function createPickedFile(text: string) {
  return {
    byteCount: Buffer.byteLength(text),
    readText: jest.fn(async () => text),
    deleteCopy: jest.fn(),
  };
}
