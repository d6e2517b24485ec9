import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateTimeField';
import { SwitchRow } from '@/components/ui/ListRow';
import { Divider, RowGroup } from '@/components/ui/RowGroup';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WrapRow } from '@/components/ui/WrapRow';
import type { Duration } from '@/domain/items/itemForm';
import { addDays, type LocalDate } from '@/domain/wallClock';
import { useDraftSchedule, useItemFormContext } from '@/hooks/editor/useItemForm';
import { useWallClock } from '@/hooks/useClock';

import { FieldAnchor } from './FieldAnchor';
import { ItemTextField } from './ItemTextField';

const DURATION_OPTIONS: { label: string; value: Duration }[] = [
  { label: 'Ongoing', value: 'ongoing' },
  { label: 'Until a date', value: 'untilDate' },
  { label: 'Dose count', value: 'doseCount' },
];

const QUICK_DAY_COUNTS = [5, 7, 10];

/** The course and the reminders toggle. An as-needed item has neither. */
export function DurationSection({ isNew }: { isNew: boolean }) {
  const { control } = useItemFormContext();
  const duration = useController({ control, name: 'duration' }).field;
  const start = useController({ control, name: 'courseStart' });
  const reminders = useController({ control, name: 'remindersOn' }).field;
  const { isAsNeeded, courseStart } = useDraftSchedule();
  if (isAsNeeded) return null;

  return (
    <>
      <GroupCaption title="How long" />
      <SegmentedControl
        accessibilityLabel="How long"
        options={DURATION_OPTIONS}
        value={duration.value}
        onChange={duration.onChange}
      />
      <Card>
        <FieldAnchor name="courseStart">
          <DateField
            label="First day"
            value={courseStart}
            placeholder={isNew ? 'Today' : 'Started'}
            error={start.fieldState.error?.message}
            onChange={start.field.onChange}
          />
        </FieldAnchor>
        {duration.value !== 'ongoing' && <Divider />}
        {duration.value === 'untilDate' && courseStart && <LastDayField firstDay={courseStart} />}
        {duration.value === 'doseCount' && (
          <ItemTextField
            name="courseDoseCount"
            label="Number of doses"
            hint="It ends once this many are taken, counted from the first day."
            inputMode="numeric"
          />
        )}
      </Card>
      <RowGroup>
        <SwitchRow
          title="Reminders"
          subtitle={reminders.value ? undefined : 'Doses still show on Today.'}
          icon={reminders.value ? 'notifications-outline' : 'notifications-off-outline'}
          value={reminders.value}
          onChange={reminders.onChange}
        />
      </RowGroup>
    </>
  );
}

function LastDayField({ firstDay }: { firstDay: LocalDate }) {
  const { control } = useItemFormContext();
  const { field, fieldState } = useController({ control, name: 'courseEnd' });
  const today = useWallClock().date;
  // For an item that began long ago, a quick length would end it in the past.
  const quickLengths = QUICK_DAY_COUNTS.map((dayCount) => ({
    dayCount,
    lastDay: addDays(firstDay, dayCount - 1),
  })).filter(({ lastDay }) => lastDay >= today);

  return (
    <FieldAnchor name="courseEnd">
      <DateField
        label="Last day"
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {quickLengths.length > 0 && (
        <WrapRow>
          {quickLengths.map(({ dayCount, lastDay }) => (
            <Chip
              key={dayCount}
              label={`${dayCount} days`}
              isSelected={lastDay === field.value}
              onPress={() => field.onChange(lastDay)}
            />
          ))}
        </WrapRow>
      )}
    </FieldAnchor>
  );
}
