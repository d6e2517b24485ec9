import { ScrollView } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { pageContent } from '@/constants/layout';
import { useCalendarMonth } from '@/hooks/history/useCalendarMonth';
import { useHistoryDay } from '@/hooks/history/useHistory';
import { useWallClock } from '@/hooks/useClock';

import { AdherenceCard } from './AdherenceCard';
import { HistoryDayGroup } from './HistoryDayGroup';
import type { HistoryViewProps } from './HistoryList';
import { MonthCalendar } from './MonthCalendar';

export function HistoryCalendar({ itemId, filter, controls }: HistoryViewProps) {
  const month = useCalendarMonth(useWallClock().date);
  const dayQuery = useHistoryDay(itemId, month.selectedDate);
  return (
    <ScrollView contentContainerStyle={pageContent}>
      {filter}
      <MonthCalendar month={month} itemId={itemId} />
      <QueryView query={dayQuery}>
        {(day) =>
          day ? (
            <HistoryDayGroup day={day} controls={controls} />
          ) : (
            <>
              <SectionHeading title={controls.getDayName(month.selectedDate)} />
              <Notice icon="calendar-clear-outline" message="No doses recorded on this day." />
            </>
          )
        }
      </QueryView>
      <AdherenceCard
        title={controls.formatter.formatDate(month.firstDate, 'monthYear')}
        itemId={itemId}
        from={month.firstDate}
        to={month.lastDate}
      />
    </ScrollView>
  );
}
