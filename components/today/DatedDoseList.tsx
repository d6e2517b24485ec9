import { RowGroup } from '@/components/ui/RowGroup';
import { useDayWording } from '@/hooks/doses/useDayWording';

import type { DoseListProps } from './TimeGroup';
import { TodayDoseRow } from './TodayDoseRow';

/** A card for doses that can lie on different days. */
export function DatedDoseList({ doses, controls }: DoseListProps) {
  const { getDayName } = useDayWording();
  return (
    <RowGroup>
      {doses.map((dose) => (
        <TodayDoseRow
          key={dose.id}
          dose={dose}
          controls={controls}
          timeLabel={`${getDayName(dose.date)}, ${controls.formatter.formatTime(dose.time)}`}
        />
      ))}
    </RowGroup>
  );
}
