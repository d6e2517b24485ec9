import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { LocalDate } from '@/domain/wallClock';

/** Returns to `today` when the user leaves the tab or the app, so that a due dose is never hidden. */
export function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  useFocusEffect(useCallback(() => () => setSelectedDate(null), []));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setSelectedDate(null);
    });
    return () => subscription.remove();
  }, []);

  return [selectedDate ?? today, (date) => setSelectedDate(date === today ? null : date)];
}
