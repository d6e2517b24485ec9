import { DoseRow } from '@/components/doses/DoseRow';
import { ItemFindingBadges } from '@/components/findings/ItemFindingBadges';
import type { Dose } from '@/domain/doses/dose';

import type { DoseControls } from './TodayDoseRow';

/** One of several doses on the next-dose card, whose header already gives their time and state. */
export function NextDoseListItem({ dose, controls }: { dose: Dose; controls: DoseControls }) {
  const { answers } = controls;
  return (
    <DoseRow
      dose={dose}
      kind={controls.productKinds.get(dose.itemId)}
      formatter={controls.formatter}
      details={dose.doseText}
      badges={<ItemFindingBadges itemId={dose.itemId} />}
      onOpen={controls.openDose}
      onTake={() => answers.answer([dose], 'taken')}
      isTakeDisabled={answers.isLocked}
    />
  );
}
