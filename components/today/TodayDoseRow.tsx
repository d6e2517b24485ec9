import type { ReactNode } from 'react';

import { DoseRow } from '@/components/doses/DoseRow';
import { canTakeFromList, type Dose } from '@/domain/doses/dose';
import type { Formatter } from '@/domain/formatter';
import type { LocalDate } from '@/domain/wallClock';
import type { DoseAnswers } from '@/hooks/doses/useDoseAnswers';
import type { ProductKinds } from '@/hooks/doses/useProductKinds';

/** What every part of Today needs to show and answer a dose. */
export interface DoseControls {
  today: LocalDate;
  answers: DoseAnswers;
  formatter: Formatter;
  productKinds: ProductKinds;
  openDose(dose: Dose): void;
}

interface TodayDoseRowProps {
  dose: Dose;
  controls: DoseControls;
  /** Shows the take button on a later day’s dose too. */
  isNextDose?: boolean;
  timeLabel?: string | null;
  badges?: ReactNode;
}

export function TodayDoseRow({ dose, controls, isNextDose, ...rowProps }: TodayDoseRowProps) {
  const { answers } = controls;
  const takeDose = () => answers.answer([dose], 'taken');
  return (
    <DoseRow
      dose={dose}
      {...rowProps}
      kind={controls.productKinds.get(dose.itemId)}
      formatter={controls.formatter}
      onOpen={controls.openDose}
      onTake={isNextDose || canTakeFromList(dose, controls.today) ? takeDose : undefined}
      isTakeDisabled={answers.isLocked}
    />
  );
}
