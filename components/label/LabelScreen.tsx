import { router, useLocalSearchParams } from 'expo-router';

import { AllergyFindingCard } from '@/components/findings/AllergyFindingCard';
import { RecallCard } from '@/components/findings/RecallCard';
import { RepeatedIngredientNotice } from '@/components/findings/RepeatedIngredientNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { ErrorState } from '@/components/ui/StateView';
import { getSearchHref, type LabelParams } from '@/hooks/label/labelRoute';
import { useLabel } from '@/hooks/label/useLabel';
import { useLabelSubject } from '@/hooks/label/useLabelSubject';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';

import { BarcodeLinkNotice } from './BarcodeLinkNotice';
import { IdentityCard } from './IdentityCard';
import { LabelActions } from './LabelActions';
import { LabelFacts } from './LabelFacts';
import { LabelFooter } from './LabelFooter';
import { SavedCopyNotice } from './SavedCopyNotice';

export function LabelScreen() {
  const params = useLocalSearchParams<LabelParams>();
  const { label, refreshError, refresh } = useLabel(params);
  const subject = useLabelSubject(label, params);
  // The label waits for the allergies, so that it never shows without its match.
  const allergyNames = useAllergyNames(useProfiles().activeProfile.id);

  if (!label || !subject || allergyNames.isPending) {
    const isFailed = !label && refreshError;
    return (
      <Screen title="Label">
        {isFailed ? (
          <ErrorState error={refreshError} onRetry={refresh}>
            <Button
              label="Search for it"
              variant="outline"
              onPress={() =>
                router.replace(getSearchHref({ linkItemId: params.itemId ?? params.linkItemId }))
              }
            />
          </ErrorState>
        ) : (
          <Skeleton cardCount={5} />
        )}
      </Screen>
    );
  }

  const { product, packageDetails, item, isBarcodeLinked } = subject;
  return (
    <Screen title="Label" footer={<LabelActions subject={subject} />}>
      <IdentityCard label={label} product={product} basis={params.basis} />
      <AllergyFindingCard label={label} itemName={item?.name} canSwitchProfile={!item} />
      <RecallCard label={label} {...packageDetails} />
      <RepeatedIngredientNotice label={label} itemId={item?.id} />
      {!!params.unknownGtin && (
        <BarcodeLinkNotice gtin={params.unknownGtin} product={product} isLinked={isBarcodeLinked} />
      )}
      {refreshError && (
        <SavedCopyNotice fetchedAt={label.fetchedAt} error={refreshError} onRetry={refresh} />
      )}
      <LabelFacts label={label} />
      <LabelFooter label={label} />
    </Screen>
  );
}
