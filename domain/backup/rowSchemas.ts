import { z } from 'zod';

import { allergyNameSchema, normalizeAllergyName } from '@/domain/allergies/allergy';
import { DOSE_STATES, MAX_SNOOZE_COUNT } from '@/domain/doses/doseEvent';
import { RECALL_FAILURES } from '@/domain/findings/recallFinding';
import { itemDetailsSchema, MAX_DOSE_TEXT_LENGTH, MAX_ITEM_NAME_LENGTH } from '@/domain/items/item';
import { createCountSchema, MAX_TIMES_PER_DAY, scheduleShape } from '@/domain/items/schedule';
import { profileDetailsSchema } from '@/domain/profile';
import { toWallClock } from '@/domain/wallClock';

import {
  answerSchema,
  labelQuotesSchema,
  labelSummarySchema,
  productSchema,
  recallSchema,
  sourceDateSchema,
} from './apiSchemas';

/** Wider than the editor's range of years, since a phone's clock can be set wrongly. */
const YEAR_PATTERN = /^(?:19|2\d)/;

/** Reminder identifiers are derived from an item's id, so it must be a lower-case UUID. */
const idSchema = z.guid().lowercase();
const labelIdSchema = productSchema.shape.id;

export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(YEAR_PATTERN)
  .transform((text) => new Date(text));

function isKnownTimeZone(timeZone: string): boolean {
  try {
    toWallClock(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = z.string().refine(isKnownTimeZone);

/** One schema for each table in a backup. A table comes after the tables that it refers to. */
export const ROW_SCHEMAS = {
  profiles: profileDetailsSchema.extend({
    id: idSchema,
    isPrimary: z.boolean(),
    createdAt: instantSchema,
  }),

  allergies: z
    .object({ id: idSchema, profileId: idSchema, name: allergyNameSchema })
    .transform((allergy) => ({ ...allergy, normalized: normalizeAllergyName(allergy.name) })),

  labelRecords: z
    .object({
      id: labelIdSchema,
      summary: labelSummarySchema,
      quotes: labelQuotesSchema,
      fetchedAt: instantSchema,
    })
    .refine(({ id, summary }) => summary.id === id, { path: ['summary', 'id'] }),

  recallChecks: z.object({
    labelRecordId: labelIdSchema,
    recalls: z.array(recallSchema),
    dataDate: sourceDateSchema,
    checkedAt: instantSchema.nullable(),
    failure: z.enum(RECALL_FAILURES).nullable(),
  }),

  linkedBarcodes: z
    .object({
      gtin: z.string().regex(/^\d+$/),
      labelRecordId: labelIdSchema,
      product: productSchema,
    })
    .refine(({ labelRecordId, product }) => product.id === labelRecordId, {
      path: ['product', 'id'],
    }),

  items: z
    .object({
      id: idSchema,
      profileId: idSchema,
      archived: z.boolean(),
      scheduledFrom: z.iso.datetime({ local: true, precision: -1 }).length(16).regex(YEAR_PATTERN),
      lastDayDoseCount: createCountSchema(1, MAX_TIMES_PER_DAY),
      supplyCountedAt: instantSchema.nullable(),
      refillNoticeAt: instantSchema.nullable(),
      createdAt: instantSchema,
    })
    .and(itemDetailsSchema),

  doseEvents: z.object({
    id: idSchema,
    itemId: idSchema,
    profileId: idSchema,
    date: z.iso.date().regex(YEAR_PATTERN),
    time: scheduleShape.times.element,
    itemName: z.string().min(1).max(MAX_ITEM_NAME_LENGTH),
    doseText: z.string().max(MAX_DOSE_TEXT_LENGTH),
    isAsNeeded: z.boolean(),
    state: z.enum(DOSE_STATES),
    actedAt: instantSchema.nullable(),
    snoozeCount: z.int().min(0).max(MAX_SNOOZE_COUNT),
    snoozedUntil: instantSchema.nullable(),
    isDeductedFromSupply: z.boolean(),
    responseKeys: z.array(z.string()),
    zoneChangeEffect: z.enum(['passed', 'closer', 'postponed']).nullable(),
  }),

  scheduleZone: z.object({ id: z.literal(1), timeZone: timeZoneSchema }),

  zoneChangeNotices: z.object({ profileId: idSchema, previousTimeZone: timeZoneSchema }),

  chatMessages: z.object({
    id: idSchema,
    profileId: idSchema,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    sourceRef: z.string().nullable(),
    label: productSchema.pick({ source: true, id: true, productName: true }).nullable(),
    answer: answerSchema.nullable(),
    createdAt: instantSchema,
  }),
};
