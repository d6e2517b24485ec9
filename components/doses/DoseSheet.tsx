import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TimeField } from '@/components/ui/DateTimeField';
import { RadioRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import type { Dose } from '@/domain/doses/dose';
import { isAnswered, isOpen } from '@/domain/doses/doseEvent';
import { useDayWording } from '@/hooks/doses/useDayWording';
import type { DoseAnswers } from '@/hooks/doses/useDoseAnswers';
import { type CorrectedState, useDoseCorrection } from '@/hooks/doses/useDoseCorrection';
import { useItemNotes } from '@/hooks/doses/useItemNotes';
import { useFormatter } from '@/hooks/useClock';

import { AnswerButtons } from './AnswerButtons';
import { describeDueTime, getStateBadge, joinDetails } from './doseWording';

const STATE_OPTIONS: { state: CorrectedState; title: string }[] = [
  { state: 'taken', title: 'Taken' },
  { state: 'skipped', title: 'Skipped' },
  { state: 'missed', title: 'Missed' },
];

interface DoseSheetProps {
  dose: Dose;
  onClose(): void;
  /** Lets the sheet answer a dose that is not due yet. */
  answers?: DoseAnswers;
}

function CorrectionForm({ dose, onClose }: DoseSheetProps) {
  const form = useDoseCorrection(dose, onClose);
  const { getDayPhrase } = useDayWording();
  const options = STATE_OPTIONS.filter(({ state }) => state !== 'missed' || form.canBeMissed);
  return (
    <>
      {!dose.isAsNeeded && (
        <RowGroup>
          {options.map(({ state, title }) => (
            <RadioRow
              key={state}
              title={title}
              isSelected={state === form.state}
              onSelect={() => form.setState(state)}
            />
          ))}
        </RowGroup>
      )}
      {form.state === 'taken' && (
        <Card>
          <TimeField label="Taken at" value={form.time} onChange={form.setTime} />
          {form.takenDate !== dose.date && (
            <Text variant="small" isSecondary>
              {`Recorded as taken ${getDayPhrase(form.takenDate)}.`}
            </Text>
          )}
        </Card>
      )}
      <Button label="Save" isLoading={form.save.isRunning} onPress={form.save.run} />
      {isAnswered(dose) && (
        <Button
          label={dose.isAsNeeded ? 'Remove this dose' : 'Clear this answer'}
          variant={dose.isAsNeeded ? 'danger' : 'subtle'}
          onPress={form.undo.run}
        />
      )}
    </>
  );
}

function UpcomingDoseActions({ dose, answers, onClose }: DoseSheetProps) {
  if (dose.isProjected || !answers) {
    return <Text isSecondary>You can mark this dose closer to its day.</Text>;
  }
  return (
    <AnswerButtons
      doseCount={1}
      isEarly={dose.isEarly}
      isDisabled={answers.isLocked}
      onAnswer={(state) => {
        onClose();
        void answers.answer([dose], state);
      }}
    />
  );
}

/** Shows one dose and corrects its state or time. */
export function DoseSheet(props: DoseSheetProps) {
  const { dose, onClose } = props;
  const formatter = useFormatter();
  const { getDayName } = useDayWording();
  const schedule = describeDueTime(dose, formatter);
  const notes = useItemNotes(dose.itemId);
  const isUpcoming = isOpen(dose) && !dose.isDue;
  return (
    <Sheet title={dose.itemName} onClose={onClose}>
      <WrapRow>
        <Text isSecondary>{joinDetails(getDayName(dose.date), schedule, dose.doseText)}</Text>
        {dose.isDue && <Badge {...getStateBadge(dose)} />}
      </WrapRow>
      {notes !== '' && <Notice icon="document-text-outline" message={notes} />}
      {isUpcoming ? <UpcomingDoseActions {...props} /> : <CorrectionForm {...props} />}
    </Sheet>
  );
}
