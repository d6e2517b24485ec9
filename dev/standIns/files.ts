import type { Files, PickedFile } from '@/device/files';

async function downloadText({ name, mimeType, text }: Parameters<Files['shareText']>[0]) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      if (!file) return resolve(null);
      resolve({ byteCount: file.size, readText: () => file.text(), deleteCopy: () => undefined });
    });
    input.click();
  });
}

export const browserFiles: Files = {
  shareText: downloadText,
  // A page cannot write a PDF file, so this downloads the document that the phone would print.
  sharePdf: ({ name, html }) =>
    downloadText({ name: `${name}.html`, mimeType: 'text/html', text: html }),
  pickFile,
  deleteTemporaryFiles: () => undefined,
};
