import { z } from 'zod';

import type { LocalDate } from '@/domain/wallClock';

import { type ItemDetails, itemDetailsSchema, MAX_ITEM_NAME_LENGTH } from './item';
import type { Schedule } from './schedule';

export type Frequency = 'weekly' | 'interval' | 'asNeeded';
export type Duration = 'ongoing' | 'untilDate' | 'doseCount';

type CountField = 'intervalDays' | 'courseDoseCount' | 'supplyCount';

/**
 * The editor's state. Counts are the text that was typed. A field that `frequency` or `duration`
 * hides keeps its value, so that switching back loses nothing.
 */
export interface ItemFormValues
  extends
    Omit<ItemDetails, CountField | 'isAsNeeded' | 'labelRecordId' | 'lot'>,
    Record<CountField, string> {
  frequency: Frequency;
  duration: Duration;
  lot: string;
}

function getFrequency({ isAsNeeded, intervalDays }: Schedule): Frequency {
  if (isAsNeeded) return 'asNeeded';
  return intervalDays === null ? 'weekly' : 'interval';
}

function getDuration({ courseEnd, courseDoseCount }: Schedule): Duration {
  if (courseEnd !== null) return 'untilDate';
  return courseDoseCount === null ? 'ongoing' : 'doseCount';
}

export function toFormValues(details: ItemDetails): ItemFormValues {
  return {
    name: details.name,
    doseText: details.doseText,
    frequency: getFrequency(details),
    times: details.times,
    daysOfWeek: details.daysOfWeek,
    intervalDays: details.intervalDays?.toString() ?? '',
    duration: getDuration(details),
    courseStart: details.courseStart,
    courseEnd: details.courseEnd,
    courseDoseCount: details.courseDoseCount?.toString() ?? '',
    remindersOn: details.remindersOn,
    supplyCount: details.supplyCount?.toString() ?? '',
    lot: details.lot ?? '',
    expiryDate: details.expiryDate,
    notes: details.notes,
  };
}

/** Returns NaN, which the schema rejects, for anything but digits. */
export function parseCount(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** The first day is today until the user chooses one, and only where the schedule needs it. */
export function toSchedule(values: ItemFormValues, today: LocalDate): Schedule {
  const { frequency, times, daysOfWeek } = values;
  const duration = frequency === 'asNeeded' ? 'ongoing' : values.duration;
  const needsStart = frequency === 'interval' || duration !== 'ongoing';
  return {
    isAsNeeded: frequency === 'asNeeded',
    times,
    daysOfWeek,
    intervalDays: frequency === 'interval' ? parseCount(values.intervalDays) : null,
    courseStart: values.courseStart ?? (needsStart ? today : null),
    // An empty string fails validation, where null would save a course without an end.
    courseEnd: duration === 'untilDate' ? (values.courseEnd ?? '') : null,
    courseDoseCount: duration === 'doseCount' ? parseCount(values.courseDoseCount) : null,
  };
}

/** Applies the rules of `itemDetailsSchema`. An issue's path is the name of a form field. */
export function createItemFormSchema(labelRecordId: string | null, today: LocalDate) {
  return z
    .custom<ItemFormValues>()
    .transform((values): z.input<typeof itemDetailsSchema> => ({
      ...values,
      ...toSchedule(values, today),
      labelRecordId,
      supplyCount: values.supplyCount.trim() === '' ? null : parseCount(values.supplyCount),
    }))
    .pipe(itemDetailsSchema);
}

/** Returns "Amoxicillin 500 mg". The strength is left out when it is repeated or does not fit. */
export function suggestItemName(productName: string, strength = ''): string {
  const fullName = `${productName} ${strength}`.trim();
  const isRepeated = productName.toLowerCase().includes(strength.toLowerCase());
  if (!isRepeated && fullName.length <= MAX_ITEM_NAME_LENGTH) return fullName;
  return productName.slice(0, MAX_ITEM_NAME_LENGTH);
}
