import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Divider } from '@/components/ui/RowGroup';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getDefaultTimes } from '@/domain/items/defaultTimes';
import type { Frequency } from '@/domain/items/itemForm';
import { useItemFormContext } from '@/hooks/editor/useItemForm';

import { DaysOfWeekField } from './DaysOfWeekField';
import { ItemTextField } from './ItemTextField';
import { TimesField } from './TimesField';

const FREQUENCY_OPTIONS: { label: string; value: Frequency }[] = [
  { label: 'Set days', value: 'weekly' },
  { label: 'Every few days', value: 'interval' },
  { label: 'As needed', value: 'asNeeded' },
];

export function WhenSection() {
  const { control, getValues, setValue } = useItemFormContext();
  const { field } = useController({ control, name: 'frequency' });

  function changeFrequency(frequency: Frequency): void {
    // An item that was saved as needed has no times.
    if (getValues('times').length === 0) setValue('times', getDefaultTimes(1));
    field.onChange(frequency);
  }

  return (
    <>
      <GroupCaption title="When" />
      <SegmentedControl
        accessibilityLabel="When"
        options={FREQUENCY_OPTIONS}
        value={field.value}
        onChange={changeFrequency}
      />
      {field.value === 'asNeeded' ? (
        <Notice message="No times and no reminders. Log each dose on Today, which shows when the last one was taken." />
      ) : (
        <Card>
          <TimesField />
          <Divider />
          {field.value === 'weekly' ? (
            <DaysOfWeekField />
          ) : (
            <ItemTextField
              name="intervalDays"
              label="Every how many days"
              hint="2 is every other day, counted from the first day."
              inputMode="numeric"
            />
          )}
        </Card>
      )}
    </>
  );
}
