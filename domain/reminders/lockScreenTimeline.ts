import {
  compareByTime,
  type DoseEvent,
  isOpen,
  isOverdue,
  MISSED_AFTER_MS,
} from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import { hasReminders } from '@/domain/items/item';
import { toInstant, toLocalDateTime } from '@/domain/wallClock';

import type { PlanInput } from './reminderPlan';

const MAX_ENTRY_COUNT = 30;

export interface LockScreenEntry {
  startsAt: Date;
  title: string;
  body: string;
}

/** Each dose time is shown until it turns missed. It names its date, since an entry can go stale. */
export function planLockScreenTimeline({
  states,
  profileNames,
  formatter,
  now,
}: PlanInput): LockScreenEntry[] {
  const events = states
    .filter(({ item }) => hasReminders(item))
    .flatMap((state) => state.events.filter((event) => isOpen(event) && !isOverdue(event, now)))
    .sort(compareByTime);
  const describeEvent = ({ itemName, profileId }: DoseEvent) =>
    profileNames.has(profileId) ? `${itemName} (${profileNames.get(profileId)})` : itemName;

  const entries: LockScreenEntry[] = [];
  let startsAt = now.instant;
  for (const group of [...groupBy(events, toLocalDateTime).values()].slice(0, MAX_ENTRY_COUNT)) {
    const [{ date, time }] = group;
    const title = `Next dose ${formatter.formatTime(time)}, ${formatter.formatDate(date, 'weekdayMonthDay')}`;
    entries.push({ startsAt, title, body: group.map(describeEvent).join(', ') });
    startsAt = new Date(+toInstant({ date, time }, now.timeZone) + MISSED_AFTER_MS);
  }
  if (entries.length === 0) return [];
  return [...entries, { startsAt, title: 'Doseleaf', body: 'Open the app to see your doses' }];
}
