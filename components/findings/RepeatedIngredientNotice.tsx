import { useMemo } from 'react';

import { Notice } from '@/components/ui/Notice';
import { findRepeatsInCabinet } from '@/domain/findings/itemFindings';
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
  const { data: cabinet } = useCabinetFindings();
  const repeats = useMemo(
    () => findRepeatsInCabinet(label, itemId, cabinet ?? []),
    [cabinet, itemId, label],
  );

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
