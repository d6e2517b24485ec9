import { z } from 'zod';

import { createTextSchema } from '@/domain/textSchema';
import type { LocalDate, LocalDateTime } from '@/domain/wallClock';

import {
  ALL_DAYS_OF_WEEK,
  checkSchedule,
  createCountSchema,
  localDateSchema,
  normalizeSchedule,
  type Schedule,
  scheduleShape,
} from './schedule';

export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_DOSE_TEXT_LENGTH = 120;
const MAX_ITEM_NOTES_LENGTH = 2000;
export const MAX_LOT_LENGTH = 40;
export const MAX_SUPPLY_COUNT = 9999;

export interface PackageDetails {
  lot: string | null;
  expiryDate: LocalDate | null;
}

/** What the user enters in the editor. */
export interface ItemDetails extends Schedule, PackageDetails {
  name: string;
  /** Can be empty. It is never filled in from a label. */
  doseText: string;
  labelRecordId: string | null;
  remindersOn: boolean;
  notes: string;
  /** Doses left, or null when the supply is not tracked. */
  supplyCount: number | null;
}

export interface Item extends ItemDetails {
  id: string;
  profileId: string;
  /** A deleted item, kept for its history. */
  archived: boolean;
  /** The current schedule has no doses before this time. */
  scheduledFrom: LocalDateTime;
  /** Limits the doses on `courseEnd`, after a course was moved to start with the next dose. */
  lastDayDoseCount: number | null;
  /** When the user last entered `supplyCount`. Doses taken before then do not change it. */
  supplyCountedAt: Date | null;
  /** When the refill notification is or was due. Null while the supply is sufficient. */
  refillNoticeAt: Date | null;
  createdAt: Date;
}

const packageShape = {
  lot: createTextSchema(MAX_LOT_LENGTH)
    .nullable()
    .transform((lot) => lot || null),
  expiryDate: localDateSchema.nullable(),
};

export const packageDetailsSchema = z.object(packageShape);

export const itemDetailsSchema = z
  .object({
    name: createTextSchema(MAX_ITEM_NAME_LENGTH)
      .min(1, 'Enter a name.')
      .overwrite((name) => name.replace(/\s+/g, ' ')),
    doseText: createTextSchema(MAX_DOSE_TEXT_LENGTH),
    labelRecordId: z.string().nullable(),
    remindersOn: z.boolean(),
    notes: createTextSchema(MAX_ITEM_NOTES_LENGTH),
    supplyCount: createCountSchema(0, MAX_SUPPLY_COUNT),
    ...packageShape,
    ...scheduleShape,
  })
  .superRefine(checkSchedule)
  .transform((details): ItemDetails => ({ ...details, ...normalizeSchedule(details) }));

/** The editor's initial values: once a day, with reminders. */
export const NEW_ITEM_DETAILS: ItemDetails = {
  name: '',
  doseText: '',
  labelRecordId: null,
  remindersOn: true,
  notes: '',
  supplyCount: null,
  lot: null,
  expiryDate: null,
  isAsNeeded: false,
  times: ['08:00'],
  daysOfWeek: ALL_DAYS_OF_WEEK,
  intervalDays: null,
  courseStart: null,
  courseEnd: null,
  courseDoseCount: null,
};

export function hasReminders(item: Pick<Item, 'remindersOn' | 'isAsNeeded'>): boolean {
  return item.remindersOn && !item.isAsNeeded;
}
