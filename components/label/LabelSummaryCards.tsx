import { useMemo } from 'react';

import { AllergyFindingCard } from '@/components/findings/AllergyFindingCard';
import { RecallCard } from '@/components/findings/RecallCard';
import { RepeatedIngredientNotice } from '@/components/findings/RepeatedIngredientNotice';
import { checkAllergies } from '@/domain/allergies/checkAllergies';
import type { LabelRecord } from '@/domain/label';
import type { IdentificationBasis } from '@/hooks/label/labelRoute';
import type { LabelSubject } from '@/hooks/label/useLabelSubject';
import { useSaveLot } from '@/hooks/label/useSaveLot';
import { useIsCompact } from '@/hooks/useTheme';

import { IdentityCard } from './IdentityCard';

/** A longer name makes the identity card tall enough to push the next card off the screen. */
const MAX_SHORT_NAME_LENGTH = 50;

interface LabelSummaryCardsProps {
  label: LabelRecord;
  subject: LabelSubject;
  allergyNames: string[];
  basis?: IdentificationBasis;
}

/** What the product is, and its findings. An allergy match always starts on the first screen. */
export function LabelSummaryCards({ label, subject, allergyNames, basis }: LabelSummaryCardsProps) {
  const { product, packageDetails, item } = subject;
  const itemName = item?.name;
  const saveLot = useSaveLot(subject);
  const isIdentityTall = useIsCompact() || product.productName.length > MAX_SHORT_NAME_LENGTH;
  const isMatchFirst = useMemo(
    () => isIdentityTall && checkAllergies(allergyNames, { label, itemName }).status === 'match',
    [allergyNames, isIdentityTall, itemName, label],
  );
  const identityCard = <IdentityCard label={label} product={product} basis={basis} />;
  return (
    <>
      {!isMatchFirst && identityCard}
      <AllergyFindingCard label={label} itemName={itemName} canSwitchProfile={!item} />
      {isMatchFirst && identityCard}
      <RecallCard label={label} {...packageDetails} onChangeLot={saveLot} />
      <RepeatedIngredientNotice label={label} itemId={item?.id} />
    </>
  );
}
