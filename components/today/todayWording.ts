import { getStateBadge } from '@/components/doses/doseWording';
import type { BadgeProps } from '@/components/ui/Badge';
import type { Dose } from '@/domain/doses/dose';
import { getMsUntilDue } from '@/domain/doses/doseEvent';
import { formatCount, formatDuration, type Formatter } from '@/domain/formatter';
import type { Supply } from '@/domain/items/supply';
import { MINUTE_MS, type Moment } from '@/domain/wallClock';

/** Returns null unless the dose will alert again. */
export function getSnoozeBadge(dose: Dose, now: Moment, formatter: Formatter): BadgeProps | null {
  if (!dose.snoozedUntil || dose.snoozedUntil <= now.instant) return null;
  const label = `Reminder at ${formatter.formatInstantTime(dose.snoozedUntil)}`;
  return { label, tone: 'info', icon: 'notifications-outline' };
}

/** For a dose that is due or lies later today. */
export function getCountdownBadge(dose: Dose, now: Moment): BadgeProps {
  if (dose.isDue) return getStateBadge(dose);
  return { label: `In ${formatDuration(Math.ceil(getMsUntilDue(dose, now) / MINUTE_MS))}` };
}

export function describeSupply({ doseCount, dayCount }: Supply): string {
  if (doseCount === 0) return 'None left';
  const coverage = dayCount ? `, about ${formatCount(dayCount, 'day')}` : '';
  return `${formatCount(doseCount, 'dose')} left${coverage}`;
}

/** Returns "Los Angeles" for America/Los_Angeles. */
export function getZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
