import { DeliveryNotice } from '@/components/reminders/DeliveryNotice';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StateView } from '@/components/ui/StateView';
import { type DaySection, getDaySection } from '@/domain/doses/daySection';
import type { Dose } from '@/domain/doses/dose';
import type { TodayData } from '@/hooks/today/useToday';

import { AsNeededSection } from './AsNeededSection';
import { CourseOverrunCard } from './CourseOverrunCard';
import { DayEndNotice } from './DayEndNotice';
import { DoseSection, PeriodSection } from './DoseSection';
import { EmptyToday } from './EmptyToday';
import { LastAnswerBar } from './LastAnswerBar';
import { NextDoseCard } from './NextDoseCard';
import { RefillNotices } from './RefillNotices';
import { type DoseControls, TodayDoseRow } from './TodayDoseRow';
import { ZoneChangeCard } from './ZoneChangeCard';

interface DayViewProps {
  data: TodayData;
  controls: DoseControls;
}

export function CurrentDayView({ data, controls }: DayViewProps) {
  const { day, items, nextDoses, now, zoneChange, courseOverruns } = data;
  if (items.length === 0) {
    return (
      <>
        <EmptyToday />
        <DeliveryNotice />
      </>
    );
  }

  const idsShownAbove = [...nextDoses, ...(zoneChange?.passedDoses ?? [])].map(({ id }) => id);
  const filterSection = (doses: Dose[], section: DaySection) =>
    doses.filter(
      (dose) => getDaySection(dose, now) === section && !idsShownAbove.includes(dose.id),
    );
  const dayDoses = day.periods.flatMap(({ doses }) => doses);
  const dueDoses = filterSection(dayDoses, 'due');
  const missedDoses = filterSection(dayDoses, 'missed');
  const earlierDoses = filterSection(dayDoses, 'earlier');
  return (
    <>
      {zoneChange && <ZoneChangeCard notice={zoneChange} controls={controls} />}
      {courseOverruns.map((overrun) => (
        <CourseOverrunCard key={overrun.item.id} overrun={overrun} controls={controls} />
      ))}
      <DayEndNotice data={data} />
      {nextDoses.length > 0 && <NextDoseCard data={data} controls={controls} />}
      <LastAnswerBar controls={controls} />
      <DoseSection title="Also due now" icon="alarm-outline" doses={dueDoses} controls={controls} />
      <DeliveryNotice />
      <DoseSection
        title="Missed today"
        icon="alert-circle-outline"
        doses={missedDoses}
        controls={controls}
      />
      <RefillNotices items={items} controls={controls} />
      {day.periods.map(({ period, doses }) => (
        <PeriodSection
          key={period}
          period={period}
          doses={filterSection(doses, 'remaining')}
          controls={controls}
        />
      ))}
      {earlierDoses.length > 0 && (
        <>
          <SectionHeading title="Earlier today" icon="time-outline" />
          <RowGroup>
            {earlierDoses.map((dose) => (
              <TodayDoseRow key={dose.id} dose={dose} controls={controls} />
            ))}
          </RowGroup>
        </>
      )}
      <AsNeededSection data={data} controls={controls} />
    </>
  );
}

export function OtherDayView({ data, controls, onReturn }: DayViewProps & { onReturn(): void }) {
  const { day } = data;
  return (
    <>
      <SectionHeading
        title={controls.formatter.formatDate(day.date, 'weekdayMonthDay')}
        trailing={<Chip label="Back to today" icon="return-down-back" onPress={onReturn} />}
      />
      {day.periods.length + day.asNeededDoses.length === 0 && (
        <StateView
          icon="calendar-clear-outline"
          tone="neutral"
          title="No doses on this day"
          message="Pick another day above, or go back to today."
        />
      )}
      {day.periods.map(({ period, doses }) => (
        <PeriodSection key={period} period={period} doses={doses} controls={controls} />
      ))}
      <AsNeededSection data={data} controls={controls} />
    </>
  );
}
