import type { BadgeProps } from '@/components/ui/Badge';
import type { Dose } from '@/domain/doses/dose';
import type { Formatter } from '@/domain/formatter';

export function getStateBadge(dose: Dose): BadgeProps {
  if (dose.state === 'taken') return { label: 'Taken', tone: 'success', icon: 'checkmark' };
  if (dose.state === 'missed') return { label: 'Missed', tone: 'danger', icon: 'close' };
  if (dose.state === 'skipped') return { label: 'Skipped', icon: 'remove' };
  if (!dose.isDue) return { label: 'Upcoming' };
  // “Due now” would invite a dose that may be hours late.
  if (dose.zoneChangeEffect === 'passed') return { label: 'Not marked', tone: 'warning' };
  const label = dose.state === 'notYet' ? 'Not yet taken' : 'Due now';
  return { label, tone: 'warning', icon: 'alarm-outline' };
}

export function describeDueTime(dose: Dose, formatter: Formatter): string {
  return dose.isAsNeeded ? 'As needed' : formatter.formatTime(dose.time);
}

export function joinDetails(...details: string[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns "Metformin, 8:00 AM", which tells one day's doses apart. */
export function getDoseTitle(dose: Dose, formatter: Formatter): string {
  const time =
    dose.isAsNeeded && dose.actedAt
      ? formatter.formatInstantTime(dose.actedAt)
      : formatter.formatTime(dose.time);
  return `${dose.itemName}, ${time}`;
}

/** Returns "at 8:05 AM" for a taken dose, with the date if that is not the dose's own. */
export function describeTakenAt(dose: Dose, formatter: Formatter): string {
  if (dose.state !== 'taken' || !dose.actedAt) return '';
  const time = formatter.formatInstantTime(dose.actedAt);
  const date = formatter.formatInstantDate(dose.actedAt, 'monthDay');
  const isSameDate = date === formatter.formatDate(dose.date, 'monthDay');
  return isSameDate ? `at ${time}` : `${date}, ${time}`;
}

export function getTakeAllLabel(doseCount: number): string {
  return doseCount === 2 ? 'Mark both taken' : `Mark all ${doseCount} taken`;
}
