import type { TableName } from './backup';

/** `invalidValue`, `duplicate` and `brokenReference` are in `field` of the row at `rowIndex`. */
export interface RowProblem {
  cause: 'invalidValue' | 'duplicate' | 'brokenReference';
  tableName: TableName;
  rowIndex: number;
  field: string;
}

export type BackupProblem =
  | RowProblem
  | { cause: 'missingTable'; tableName: TableName }
  | { cause: 'empty' | 'foreign' | 'malformed' | 'newer' | 'oversized' | 'unreadable' | 'utf16' };

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Invalid backup: ${JSON.stringify(problem)}`);
  }
}
