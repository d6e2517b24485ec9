import { describeDay } from '@/domain/items/describeDoseTime';
import { countDaysBetween, type LocalDate } from '@/domain/wallClock';

import { useWordingContext } from './useWordingContext';

interface DayWording {
  /** Returns "Tomorrow" or "Wed, Jun 9". */
  getDayName(date: LocalDate): string;
  /** Returns "tomorrow" or "on Jun 9", for use inside a sentence. */
  getDayPhrase(date: LocalDate): string;
}

export function useDayWording(): DayWording {
  const context = useWordingContext();
  const hasRelativeName = (date: LocalDate) => Math.abs(countDaysBetween(context.today, date)) <= 1;
  return {
    getDayName(date) {
      const name = describeDay(date, context);
      return hasRelativeName(date)
        ? name[0].toUpperCase() + name.slice(1)
        : `${context.formatter.formatDate(date, 'weekdayShort')}, ${name}`;
    },
    getDayPhrase: (date) => `${hasRelativeName(date) ? '' : 'on '}${describeDay(date, context)}`,
  };
}
