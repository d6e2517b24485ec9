import type { IconName } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { DayPeriod } from '@/domain/doses/dose';
import { groupBy } from '@/domain/groupBy';

import { type DoseListProps, TimeGroup } from './TimeGroup';

interface Heading {
  title: string;
  icon: IconName;
}

const PERIOD_HEADINGS: Record<DayPeriod, Heading> = {
  night: { title: 'Night', icon: 'bed-outline' },
  morning: { title: 'Morning', icon: 'partly-sunny-outline' },
  afternoon: { title: 'Afternoon', icon: 'sunny-outline' },
  evening: { title: 'Evening', icon: 'moon-outline' },
};

/** A heading and a card for each time. It renders nothing without `doses`. */
export function DoseSection({ doses, controls, ...heading }: DoseListProps & Heading) {
  if (doses.length === 0) return null;
  return (
    <>
      <SectionHeading {...heading} />
      {[...groupBy(doses, ({ time }) => time)].map(([time, timeDoses]) => (
        <TimeGroup key={time} doses={timeDoses} controls={controls} />
      ))}
    </>
  );
}

export function PeriodSection({ period, ...props }: DoseListProps & { period: DayPeriod }) {
  return <DoseSection {...PERIOD_HEADINGS[period]} {...props} />;
}
