import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_POINTS as MARGIN } from '@/domain/export/medicineListStyles';

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
  /** Deletes the app's temporary copy, not the user's file. */
  deleteCopy(): void;
}

/** The share sheet does not report whether the user saved the file or cancelled. */
export interface Files {
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
  sharePdf(file: { name: string; html: string }): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): void;
}

const EXPORT_DIRECTORY = 'Exports';
/** Where the Expo modules leave files in the cache when the app stops before deleting them. */
const MODULE_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** The receiving app can read after the share sheet closes, so a file stays until the next export. */
function prepareExportFile(name: string): File {
  deleteCacheDirectory(EXPORT_DIRECTORY);
  new Directory(Paths.cache, EXPORT_DIRECTORY).create();
  return new File(Paths.cache, EXPORT_DIRECTORY, name);
}

export const deviceFiles: Files = {
  async shareText({ name, mimeType, text }) {
    const file = prepareExportFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ name, html }) {
    // iOS takes the margins from this option, and Android from the document's @page rule.
    const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
    const { uri } = await printToFileAsync({ html, margins });
    const file = prepareExportFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async pickFile() {
    // No type filter: mail and cloud apps often give a JSON file another type.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return { byteCount: copy.size, readText: () => copy.text(), deleteCopy: () => copy.delete() };
  },

  deleteTemporaryFiles() {
    [EXPORT_DIRECTORY, ...MODULE_DIRECTORIES].forEach(deleteCacheDirectory);
  },
};
