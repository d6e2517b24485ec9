import type { WallClock } from '@/domain/wallClock';

import type { Dose } from './dose';
import { isOpen, isUnconfirmedMiss } from './doseEvent';

export type DaySection = 'due' | 'missed' | 'remaining' | 'earlier';

/** Returns the part of Today that lists one of today's doses. */
export function getDaySection(dose: Dose, now: WallClock): DaySection {
  if (dose.isDue) return 'due';
  if (isUnconfirmedMiss(dose)) return 'missed';
  return isOpen(dose) || dose.time > now.time ? 'remaining' : 'earlier';
}
