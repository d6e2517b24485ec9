import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatter';
import type { CourseOverrun } from '@/services/doses/loadToday';
import { resolveCourseOverrun } from '@/services/doses/missedDoses';

import { DatedDoseList } from './DatedDoseList';
import type { DoseControls } from './TodayDoseRow';

const MAX_LISTED_DOSE_COUNT = 3;

interface CourseOverrunCardProps {
  overrun: CourseOverrun;
  controls: DoseControls;
}

/** Asks whether the missed doses that have extended a dose-count course were in fact taken. */
export function CourseOverrunCard({ overrun, controls }: CourseOverrunCardProps) {
  const { item, missedDoses } = overrun;
  const resolveOverrun = (state: 'taken' | 'missed') =>
    controls.answers.runLocked((services) => resolveCourseOverrun(services, item.id, state));
  const isSingle = missedDoses.length === 1;
  const pronoun = isSingle ? 'it' : 'them';
  const unlistedCount = missedDoses.length - MAX_LISTED_DOSE_COUNT;

  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      title={
        isSingle ? 'Did you take this dose?' : `Did you take these ${missedDoses.length} doses?`
      }
      message={`The ${item.name} course is running past its planned end to make up for ${pronoun}.`}
    >
      <DatedDoseList doses={missedDoses.slice(0, MAX_LISTED_DOSE_COUNT)} controls={controls} />
      {unlistedCount > 0 && (
        <Text variant="small">{`And ${formatCount(unlistedCount, 'more dose')}, listed in History.`}</Text>
      )}
      <ButtonRow>
        <Button
          label={isSingle ? 'Yes, I took it' : 'Yes, I took them all'}
          variant="outline"
          size="small"
          isDisabled={controls.answers.isLocked}
          onPress={() => resolveOverrun('taken')}
        />
        <Button
          label={`No, I missed ${pronoun}`}
          variant="outline"
          size="small"
          isDisabled={controls.answers.isLocked}
          onPress={() => resolveOverrun('missed')}
        />
      </ButtonRow>
    </Notice>
  );
}
