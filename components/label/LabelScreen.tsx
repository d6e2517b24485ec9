import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { ErrorState } from '@/components/ui/StateView';
import { pageContent } from '@/constants/layout';
import { getSearchHref, type LabelParams } from '@/hooks/label/labelRoute';
import { useLabel } from '@/hooks/label/useLabel';
import { useLabelSubject } from '@/hooks/label/useLabelSubject';
import { ScrollToViewContext, useScrollToView } from '@/hooks/label/useScrollToView';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';

import { BarcodeLinkNotice } from './BarcodeLinkNotice';
import { LabelActions } from './LabelActions';
import { LabelFacts } from './LabelFacts';
import { LabelFooter } from './LabelFooter';
import { LabelSummaryCards } from './LabelSummaryCards';
import { SavedCopyNotice } from './SavedCopyNotice';

export function LabelScreen() {
  const params = useLocalSearchParams<LabelParams>();
  const { label, refreshError, refresh } = useLabel(params);
  const subject = useLabelSubject(label, params);
  // The label waits for the allergies, so that it never shows without its match.
  const allergyNames = useAllergyNames(useProfiles().activeProfile.id);
  const { scrollRef, contentRef, scrollToView } = useScrollToView();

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

  const { product, isBarcodeLinked } = subject;
  return (
    <Screen title="Label" hasOwnScrolling footer={<LabelActions subject={subject} />}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={pageContent}>
          <LabelSummaryCards
            label={label}
            subject={subject}
            allergyNames={allergyNames.data ?? []}
            basis={params.basis}
          />
          {!!params.unknownGtin && (
            <BarcodeLinkNotice
              gtin={params.unknownGtin}
              product={product}
              isLinked={isBarcodeLinked}
            />
          )}
          {refreshError && (
            <SavedCopyNotice fetchedAt={label.fetchedAt} error={refreshError} onRetry={refresh} />
          )}
          <ScrollToViewContext value={scrollToView}>
            <LabelFacts label={label} />
          </ScrollToViewContext>
          <LabelFooter label={label} />
        </View>
      </ScrollView>
    </Screen>
  );
}
