import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RadioRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import {
  describePrice,
  describeRenewal,
  OUTCOME_DESCRIPTIONS,
  PERIOD_NAMES,
} from '@/hooks/pro/paywallWording';
import { usePaywall } from '@/hooks/pro/usePaywall';
import { useProStatus } from '@/hooks/pro/useProStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeError } from '@/services/describeError';

import { ProHero } from './ProHero';

export function OffersScreen() {
  const proStatus = useProStatus();
  const { offers, selectedOffer, selectPeriod, isPending, purchase, restore } = usePaywall();

  useAnnouncement(isPending ? OUTCOME_DESCRIPTIONS.pending.title : undefined);

  const footer = selectedOffer && !isPending && (
    <Button
      label={`Subscribe for ${describePrice(selectedOffer)}`}
      isLoading={purchase.isRunning}
      isDisabled={restore.isRunning}
      onPress={() => purchase.run(selectedOffer)}
    />
  );

  return (
    <Screen title="Doseleaf Pro" footer={footer}>
      {isPending && (
        <Notice tone="info" icon="hourglass-outline" {...OUTCOME_DESCRIPTIONS.pending} />
      )}
      {proStatus.state === 'expired' && !isPending && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Your subscription expired"
          message={`${proStatus.summary}. Your medicines and history are still here.`}
        />
      )}
      <ProHero />
      {offers.isPending && <Skeleton cardCount={2} />}
      {offers.isError && (
        <Notice tone="warning" icon="cloud-offline-outline" {...describeError(offers.error)}>
          <Button label="Try again" icon="refresh" size="small" onPress={offers.refetch} />
        </Notice>
      )}
      {offers.data?.length === 0 && <Notice {...OUTCOME_DESCRIPTIONS.unavailable} />}
      {selectedOffer && !isPending && (
        <>
          <View role="radiogroup" aria-label="Subscription">
            <RowGroup>
              {offers.data?.map((offer) => (
                <RadioRow
                  key={offer.productId}
                  isStrong
                  title={PERIOD_NAMES[offer.period].title}
                  subtitle={describePrice(offer)}
                  isSelected={offer === selectedOffer}
                  onSelect={() => selectPeriod(offer.period)}
                />
              ))}
            </RowGroup>
          </View>
          <Text variant="small" isCentered>
            Scanning, checks and reminders stay free.
          </Text>
          <Text variant="caption" isSecondary isCentered>
            {describeRenewal(selectedOffer)}
          </Text>
        </>
      )}
      <ButtonRow>
        <Button
          label="Restore purchase"
          variant="plain"
          size="small"
          isLoading={restore.isRunning}
          isDisabled={purchase.isRunning}
          onPress={restore.run}
        />
        <Button
          label="Privacy"
          variant="plain"
          size="small"
          onPress={() => router.push('/settings/privacy')}
        />
      </ButtonRow>
    </Screen>
  );
}
