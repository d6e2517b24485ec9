import type { TableBlock } from '@/domain/label';

/** In characters. A longer word or cell wraps, so that one column cannot take the whole table. */
const MAX_WORD_LENGTH = 18;
const MAX_CELL_LENGTH = 28;
/** A word or number up to this length is never broken to make a table fit. */
const UNBROKEN_WORD_LENGTH = 10;

interface ColumnLength {
  /** The characters that the column needs to keep its words whole. */
  minimum: number;
  /** The characters that the column needs to keep its cells on one line. */
  preferred: number;
}

/** A caption or a footnote. The server repeats a merged cell's text in each of its columns. */
export function isSpanningRow(row: string[]): boolean {
  const [firstCell, ...otherCells] = row;
  return (
    otherCells.length > 0 &&
    ['', firstCell].some((text) => otherCells.every((cell) => cell === text))
  );
}

function getMaxLength(texts: string[], limit: number): number {
  return Math.min(
    limit,
    texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 1),
  );
}

export function measureColumns({ rows }: TableBlock): ColumnLength[] {
  const columnRows = rows.filter((row) => !isSpanningRow(row));
  return (rows[0] ?? []).map((_, index) => {
    const cells = columnRows.map((row) => row[index]);
    const words = cells.flatMap((cell) => cell.split(/\s+/));
    const preferred = getMaxLength(cells, MAX_CELL_LENGTH);
    return { minimum: getMaxLength(words, MAX_WORD_LENGTH), preferred };
  });
}

function sumLengths(lengths: number[]): number {
  return lengths.reduce((total, length) => total + length, 0);
}

function shareSpareLength(columns: ColumnLength[], spareLength: number): number[] {
  const weights = columns.map(({ minimum, preferred }) => preferred - minimum + 1);
  const lengthPerWeight = spareLength / sumLengths(weights);
  return columns.map(({ minimum }, index) => minimum + lengthPerWeight * weights[index]);
}

/**
 * Shares `availableLength` between `columns`. Breaking a long word is preferred to scrolling, which
 * can show half a number. If that is not enough, the result's sum exceeds `availableLength`.
 */
export function fitColumns(columns: ColumnLength[], availableLength: number): number[] {
  for (let wordLength = MAX_WORD_LENGTH; wordLength >= UNBROKEN_WORD_LENGTH; wordLength -= 1) {
    const narrowedColumns = columns.map((column) => ({
      ...column,
      minimum: Math.min(column.minimum, wordLength),
    }));
    const spareLength = availableLength - sumLengths(narrowedColumns.map(({ minimum }) => minimum));
    if (spareLength >= 0) return shareSpareLength(narrowedColumns, spareLength);
  }
  return columns.map(({ minimum, preferred }) => minimum + (preferred - minimum) / 4);
}
