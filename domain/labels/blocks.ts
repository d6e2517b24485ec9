import type { LabelSection } from '@/domain/label';

export type LabelBlock = LabelSection['blocks'][number];

/** Hiding less than this many characters is not worth a button. */
const MIN_HIDDEN_LENGTH = 300;

function getBlockLength(block: LabelBlock): number {
  if (block.type !== 'table') return block.text.length;
  return block.rows.flat().reduce((length, cell) => length + cell.length, 0);
}

/** Cuts after the first sentence that ends past `minLength`, since half a sentence can mislead. */
function truncateBlock(block: LabelBlock, minLength: number): LabelBlock {
  if (block.type === 'table') return block;
  const offset = block.text.slice(minLength).search(/\.\s+[A-Z]/);
  const end = minLength + offset + 1;
  if (offset < 0 || block.text.length - end < MIN_HIDDEN_LENGTH) return block;
  return { ...block, text: `${block.text.slice(0, end)} …` };
}

interface BlockExcerpt {
  blocks: LabelBlock[];
  isComplete: boolean;
}

/** Returns about the first `targetLength` characters of `blocks`. A table is never split. */
export function getExcerpt(blocks: LabelBlock[], targetLength: number): BlockExcerpt {
  const lengths = blocks.map(getBlockLength);
  const totalLength = lengths.reduce((total, length) => total + length, 0);
  let usedLength = 0;
  for (const [index, block] of blocks.entries()) {
    const remainingLength = Math.max(0, targetLength - usedLength);
    usedLength += lengths[index];
    const introducesNextBlock =
      block.type === 'subheading' || (block.type !== 'table' && block.text.endsWith(':'));
    if (usedLength < targetLength || introducesNextBlock) continue;
    const lastBlock = truncateBlock(block, remainingLength);
    if (lastBlock === block && totalLength - usedLength < MIN_HIDDEN_LENGTH) break;
    return { blocks: [...blocks.slice(0, index), lastBlock], isComplete: false };
  }
  return { blocks, isComplete: true };
}
