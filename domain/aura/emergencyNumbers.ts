import type { PhoneNumber } from './chatMessage';

/** Shown when no answer can be fetched, since the question may have been an emergency. */
export const EMERGENCY_NUMBERS: (PhoneNumber & { shortLabel: string })[] = [
  { label: 'Emergency', number: '911', shortLabel: '911' },
  { label: 'Poison Help', number: '1-800-222-1222', shortLabel: 'Poison Help' },
  { label: 'Suicide & Crisis Lifeline', number: '988', shortLabel: '988 Crisis Lifeline' },
];

export function toTelephoneUrl(number: string): string {
  return `tel:${number.replace(/\D/g, '')}`;
}
