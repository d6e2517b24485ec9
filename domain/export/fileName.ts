import type { LocalDate } from '@/domain/wallClock';

/** Returns a name such as "Doseleaf-history-Jose-2027-06-07.csv", valid on every file system. */
export function createFileName(subject: string, date: LocalDate, extension: string): string {
  const unaccented = subject.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccented.match(/[a-z\d]+/gi) ?? [];
  return `${['Doseleaf', ...words, date].join('-').slice(0, 120)}.${extension}`;
}
