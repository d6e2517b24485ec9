import type { CourseProgress } from '@/domain/doses/course';
import { type DoseEvent, isOpen } from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/items/item';
import type { LabelSummary } from '@/domain/label';
import type { Profile } from '@/domain/profile';
import { listDatesEndingOn, type LocalDate, type WallClock } from '@/domain/wallClock';

export const RECENT_DOSE_DAY_COUNT = 14;

export interface ListedItem extends Item {
  course: CourseProgress | null;
  lastTakenAt: Date | null;
  label: LabelSummary | null;
}

/** What the PDF for a doctor says about one person. */
export interface MedicineList {
  profile: Profile;
  allergyNames: string[];
  items: ListedItem[];
  /** The doses on `listRecentDates`, including those of deleted items. */
  recentDoses: DoseEvent[];
  createdAt: WallClock;
}

export interface DoseCounts {
  takenCount: number;
  /** Zero when only as-needed doses were taken. */
  scheduledCount: number;
  asNeededCount: number;
}

export interface RecentDoseRow {
  name: string;
  isDeleted: boolean;
  /** One for each date. */
  days: DoseCounts[];
  total: DoseCounts;
}

/** Oldest first, ending with `today`. */
export function listRecentDates(today: LocalDate): LocalDate[] {
  return listDatesEndingOn(today, RECENT_DOSE_DAY_COUNT);
}

function countDoses(doses: DoseEvent[]): DoseCounts {
  const scheduled = doses.filter(({ isAsNeeded }) => !isAsNeeded);
  return {
    takenCount: scheduled.filter(({ state }) => state === 'taken').length,
    scheduledCount: scheduled.length,
    asNeededCount: doses.filter(({ isAsNeeded, state }) => isAsNeeded && state === 'taken').length,
  };
}

/** One row for each item, sorted by name. A dose that can still be taken is not counted. */
export function listRecentDoseRows({
  items,
  recentDoses,
  createdAt,
}: MedicineList): RecentDoseRow[] {
  const dates = listRecentDates(createdAt.date);
  const closedDoses = recentDoses.filter((dose) => !isOpen(dose));
  const rows = [...groupBy(closedDoses, ({ itemId }) => itemId)].map(([itemId, doses]) => {
    const item = items.find(({ id }) => id === itemId);
    return {
      name: item?.name ?? doses[doses.length - 1].itemName,
      isDeleted: !item,
      days: dates.map((date) => countDoses(doses.filter((dose) => dose.date === date))),
      total: countDoses(doses),
    };
  });
  return rows.sort((first, second) => first.name.localeCompare(second.name));
}
