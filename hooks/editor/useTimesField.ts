import { useRef } from 'react';
import { useController } from 'react-hook-form';

import { resizeTimes } from '@/domain/items/defaultTimes';
import type { LocalTime } from '@/domain/wallClock';

import { useItemFormContext } from './useItemForm';

export function useTimesField() {
  const { control } = useItemFormContext();
  const { field, fieldState } = useController({ control, name: 'times' });
  const times = field.value;
  // Lowering the count and raising it again brings back the times that the user had set.
  const timesByCount = useRef(new Map<number, LocalTime[]>());

  function setCount(count: number): void {
    timesByCount.current.set(times.length, times);
    field.onChange(timesByCount.current.get(count) ?? resizeTimes(times, count));
  }

  function editTimes(editedTimes: LocalTime[]): void {
    timesByCount.current.clear();
    field.onChange(editedTimes.sort());
  }

  const omitTime = (omittedIndex: number) => times.filter((_, index) => index !== omittedIndex);
  return {
    times,
    error: fieldState.error?.message,
    setCount,
    replaceTime: (index: number, time: LocalTime) => editTimes([...omitTime(index), time]),
    removeTime: (index: number) => editTimes(omitTime(index)),
  };
}
