import type { PhoneNumber } from './chatMessage';

/** Shown when no answer can be fetched, since the question may have been an emergency. */
export const EMERGENCY_NUMBERS: PhoneNumber[] = [
  { label: 'Emergency', number: '911' },
  { label: 'Poison Help', number: '1-800-222-1222' },
  { label: 'Suicide & Crisis Lifeline', number: '988' },
];

export function toTelephoneUrl(number: string): string {
  return `tel:${number.replace(/\D/g, '')}`;
}
