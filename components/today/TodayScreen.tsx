import { useState } from 'react';
import { ScrollView } from 'react-native';

import { DoseSheet } from '@/components/doses/DoseSheet';
import { describeDaySummary } from '@/components/doses/dayStatus';
import { TabScreen } from '@/components/shell/TabScreen';
import { QueryView } from '@/components/ui/QueryView';
import { pageContent } from '@/constants/layout';
import type { Dose } from '@/domain/doses/dose';
import type { LocalDate } from '@/domain/wallClock';
import { useDayWording } from '@/hooks/doses/useDayWording';
import { useDoseAnswers } from '@/hooks/doses/useDoseAnswers';
import { useProductKinds } from '@/hooks/doses/useProductKinds';
import { useRequestedProfile } from '@/hooks/today/useRequestedProfile';
import { useSelectedDate } from '@/hooks/today/useSelectedDate';
import { type TodayData, useToday } from '@/hooks/today/useToday';
import { useFormatter, useWallClock } from '@/hooks/useClock';
import { useProfiles } from '@/hooks/useProfiles';

import { CurrentDayView, OtherDayView } from './DayViews';
import type { DoseControls } from './TodayDoseRow';
import { WeekStrip } from './WeekStrip';

function ProfileToday({ today }: { today: LocalDate }) {
  const [selectedDate, selectDate] = useSelectedDate(today);
  const query = useToday(selectedDate);
  const [openedDose, setOpenedDose] = useState<Dose | null>(null);
  const { getDayName } = useDayWording();
  const controls: DoseControls = {
    today,
    answers: useDoseAnswers(),
    formatter: useFormatter(),
    productKinds: useProductKinds(),
    openDose: setOpenedDose,
  };

  function closeDose(): void {
    setOpenedDose(null);
    void controls.answers.runLocked();
  }

  function getSubtitle({ day }: TodayData): string {
    const summary = describeDaySummary(day.summary);
    return day.date === today ? summary : `${getDayName(day.date)}: ${summary.toLowerCase()}`;
  }

  return (
    <TabScreen
      title="Today"
      subtitle={query.data ? getSubtitle(query.data) : controls.formatter.formatDate(today, 'long')}
      headerContent={<WeekStrip today={today} selectedDate={selectedDate} onSelect={selectDate} />}
      hasOwnScrolling
    >
      <ScrollView key={query.data?.day.date} contentContainerStyle={pageContent}>
        <QueryView query={query}>
          {(data) =>
            data.day.date === today ? (
              <CurrentDayView data={data} controls={controls} />
            ) : (
              <OtherDayView data={data} controls={controls} onReturn={() => selectDate(today)} />
            )
          }
        </QueryView>
      </ScrollView>
      {openedDose && <DoseSheet dose={openedDose} answers={controls.answers} onClose={closeDose} />}
    </TabScreen>
  );
}

/** The key discards all state when the person or the date changes, or a reminder is tapped. */
export function TodayScreen() {
  const reminderOpenedAt = useRequestedProfile();
  const profileId = useProfiles().activeProfile.id;
  const today = useWallClock().date;
  return <ProfileToday key={`${profileId} ${today} ${reminderOpenedAt}`} today={today} />;
}
