import { readFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

export const PICTURE_SIZE = { width: 960, height: 1280 };

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')).buffer,
  },
});

function drawPackage(content: string, style = '') {
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:#6b645c">
    <div style="padding:40px;background:#fff;color:#111;font-family:sans-serif;text-align:center;${style}">
      ${content}
    </div>
  </body>`;
}

/** `text` of a DataMatrix is a GS1 element string with bracketed identifiers. */
export async function drawBarcode(
  text: string,
  format: 'UPCA' | 'Code128' | 'DataMatrix' = 'UPCA',
) {
  const isMatrix = format === 'DataMatrix';
  const options = isMatrix ? 'gs1,forceSquare' : '';
  const { svg } = await writeBarcode(text, { format, options, scale: isMatrix ? 9 : 3 });
  return drawPackage(svg.slice(svg.indexOf('<svg')));
}

interface LabelPicture {
  name: string;
  lines: string[];
  isBlurred?: boolean;
}

export function drawLabel({ name, lines, isBlurred }: LabelPicture) {
  const details = lines.map((line) => `<p style="font-size:38px">${line}</p>`).join('');
  return drawPackage(
    `<h1 style="font-size:84px;margin:0">${name}</h1>${details}`,
    `width:480px;${isBlurred ? 'filter:blur(14px)' : ''}`,
  );
}

export const EMPTY_PICTURE = drawPackage('', 'display:none');

export const ALLERGY_RELIEF_LABEL: LabelPicture = {
  name: 'Sample Allergy Relief',
  lines: ['Loratadine Tablets 10 mg', 'Sample Labs', 'NDC 99001-101-30'],
};

/** It has no code, so several makers' labels fit. */
export const IBUPROFEN_LABEL: LabelPicture = {
  name: 'Ibuprofen',
  lines: ['200 mg', 'Pain Reliever'],
};
