import type { z } from 'zod';

import { isOpen } from '@/domain/doses/doseEvent';

import { ROW_SCHEMAS } from './rowSchemas';

export const BACKUP_FORMAT = 'doseleaf-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 128;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export type TableName = keyof typeof ROW_SCHEMAS;
export type BackupTables = { [Name in TableName]: z.output<(typeof ROW_SCHEMAS)[Name]>[] };

/** In an order that satisfies the foreign keys on insertion. */
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export interface Backup {
  exportedAt: Date;
  tables: BackupTables;
}

export interface BackupSummary {
  exportedAt: Date;
  profileNames: string[];
  itemCount: number;
  allergyCount: number;
  recordedDoseCount: number;
}

export function summarizeBackup({ exportedAt, tables }: Backup): BackupSummary {
  return {
    exportedAt,
    profileNames: tables.profiles.map(({ name }) => name),
    itemCount: tables.items.filter(({ archived }) => !archived).length,
    allergyCount: tables.allergies.length,
    recordedDoseCount: tables.doseEvents.filter((event) => !isOpen(event)).length,
  };
}

/**
 * Writes ASCII only, so that an editor that saves in a legacy encoding cannot alter a name, and so
 * that the text's length is its size in bytes.
 */
export function serializeBackup({ exportedAt, tables }: Backup): string {
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    tables,
  });
  return json.replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
