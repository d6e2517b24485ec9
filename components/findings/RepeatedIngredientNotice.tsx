import { Notice } from '@/components/ui/Notice';
import { findRepeatedIngredients } from '@/domain/findings/repeatedIngredients';
import type { LabelSummary } from '@/domain/label';
import { useCabinetFindings } from '@/hooks/findings/useCabinetFindings';
import { useProfiles } from '@/hooks/useProfiles';

import { describeRepeat } from './findingWording';

interface RepeatedIngredientNoticeProps {
  label: LabelSummary;
  /** The Cabinet item that `label` belongs to, which is left out of the comparison. */
  itemId?: string;
}

export function RepeatedIngredientNotice({ label, itemId }: RepeatedIngredientNoticeProps) {
  const { activeProfile } = useProfiles();
  const { data: cabinet = [] } = useCabinetFindings();
  const otherProducts = cabinet
    .filter(({ item }) => (itemId ? item.id !== itemId : item.labelRecordId !== label.id))
    .map((findings) => ({ name: findings.item.name, label: findings.label }));
  const [repeats] = findRepeatedIngredients([{ name: label.productName, label }, ...otherProducts]);

  if (repeats.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      title={`Same ingredient in ${activeProfile.name}’s Cabinet`}
      message={`${repeats.map(describeRepeat).join(' ')} Ask your pharmacist before taking them together.`}
    />
  );
}
