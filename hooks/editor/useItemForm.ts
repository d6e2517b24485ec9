import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';

import type { ItemDetails } from '@/domain/items/item';
import {
  createItemFormSchema,
  type ItemFormValues,
  toFormValues,
  toSchedule,
} from '@/domain/items/itemForm';
import type { Schedule } from '@/domain/items/schedule';
import { useWallClock } from '@/hooks/useClock';

export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemDetails>;

/** `details` is the stored item, or the initial values of a new one. */
export function useItemForm(details: ItemDetails): ItemForm {
  const storedValues = toFormValues(details);
  const form = useForm({
    defaultValues: storedValues,
    resolver: zodResolver(createItemFormSchema(details.labelRecordId, useWallClock().date)),
    shouldFocusError: false,
  });
  const { control, getFieldState, resetField, trigger } = form;

  // A dose answered in a notification, or a lot typed on Result, changes these while the editor is open.
  const { supplyCount, lot, expiryDate } = storedValues;
  useEffect(() => {
    const currentValues = { supplyCount, lot, expiryDate };
    for (const name of ['supplyCount', 'lot', 'expiryDate'] as const) {
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue: currentValues[name] });
    }
  }, [expiryDate, getFieldState, lot, resetField, supplyCount]);

  // Schedule rules span fields, so a change to one field can correct the error of another.
  const { isSubmitted } = form.formState;
  const serializedValues = useWatch({ control, compute: (values) => JSON.stringify(values) });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, serializedValues, trigger]);

  return form;
}

export function useItemFormContext(): ItemForm {
  return useFormContext<ItemFormValues, unknown, ItemDetails>();
}

/** The schedule as it stands in the form. It can be invalid. */
export function useDraftSchedule(): Schedule {
  const today = useWallClock().date;
  const { control } = useItemFormContext();
  return toSchedule(useWatch({ control }) as ItemFormValues, today);
}
