import { fitColumns, measureColumns } from '@/domain/labels/tableLayout';

test('a footnote that spans the table does not widen its columns', () => {
  const footnote = 'or as directed by a doctor';
  const rows = [
    ['Age', 'Dose'],
    [footnote, footnote],
  ];
  expect(measureColumns({ type: 'table', rows, headerRowCount: 1 })).toEqual([
    { minimum: 3, preferred: 3 },
    { minimum: 4, preferred: 4 },
  ]);
});

test('spare width goes mostly to the column with long text', () => {
  const columns = [
    { minimum: 4, preferred: 4 },
    { minimum: 6, preferred: 14 },
  ];
  expect(fitColumns(columns, 20)).toEqual([5, 15]);
});

test('columns keep their words whole when the table does not fit', () => {
  const column = { minimum: 12, preferred: 12 };
  expect(fitColumns([column, column, column], 20)).toEqual([12, 12, 12]);
});

test('a long ingredient name is broken so that its amount stays in view', () => {
  const columns = [
    { minimum: 18, preferred: 28 },
    { minimum: 7, preferred: 18 },
  ];
  expect(fitColumns(columns, 20)).toEqual([13, 7]);
});
