import { addMonths, endOfMonth, lightFormat, parseISO, startOfMonth } from 'date-fns';
import { useState } from 'react';

import type { LocalDate } from '@/domain/wallClock';

const toLocalDate = (date: Date): LocalDate => lightFormat(date, 'yyyy-MM-dd');

/** The calendar's selected day and its month. Neither goes past `today`. */
export function useCalendarMonth(today: LocalDate) {
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const selectedDate = pickedDate !== null && pickedDate < today ? pickedDate : today;
  const monthStart = startOfMonth(parseISO(selectedDate));
  const lastDate = toLocalDate(endOfMonth(monthStart));

  return {
    selectedDate,
    selectDate: setPickedDate,
    firstDate: toLocalDate(monthStart),
    lastDate: lastDate < today ? lastDate : today,
    hasNextMonth: lastDate < today,
    /** Selects the last day of the month that is `monthCount` away. */
    moveMonth: (monthCount: number) =>
      setPickedDate(toLocalDate(endOfMonth(addMonths(monthStart, monthCount)))),
  };
}

export type CalendarMonth = ReturnType<typeof useCalendarMonth>;
