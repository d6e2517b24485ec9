import type { TableBlock } from '@/domain/label';

/** In characters. A longer word or cell wraps, so that one column cannot take the whole table. */
const MAX_WORD_LENGTH = 18;
const MAX_CELL_LENGTH = 28;

export interface ColumnLength {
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

/**
 * Shares `availableLength` between `columns`. The result's sum exceeds `availableLength` only when
 * the columns' words do not fit, and the table must then scroll sideways.
 */
export function fitColumns(columns: ColumnLength[], availableLength: number): number[] {
  const spareLength = columns.reduce((length, { minimum }) => length - minimum, availableLength);
  if (spareLength < 0) return columns.map(({ minimum, preferred }) => (minimum + preferred) / 2);
  const weights = columns.map(({ minimum, preferred }) => preferred - minimum + 1);
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  return columns.map(
    ({ minimum }, index) => minimum + (spareLength * weights[index]) / totalWeight,
  );
}
