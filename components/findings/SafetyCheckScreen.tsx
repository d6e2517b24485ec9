import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { ErrorState, StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { pageContent, spacing } from '@/constants/layout';
import {
  type ItemFindings,
  sortByUrgency,
  summarizeFindings,
} from '@/domain/findings/itemFindings';
import { formatCount } from '@/domain/formatter';
import { useCabinetFindings } from '@/hooks/findings/useCabinetFindings';
import { useSafetyCheck } from '@/hooks/findings/useSafetyCheck';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useClock';
import { useProfiles } from '@/hooks/useProfiles';
import type { SafetyCheckProgress } from '@/services/findings/runSafetyCheck';

import { ItemFindingsCard } from './ItemFindingsCard';

const TITLE = 'Safety check';

export function SafetyCheckScreen() {
  const { run, progress } = useSafetyCheck();
  const findings = useCabinetFindings();
  const error = run.error ?? findings.error;

  if (error && !run.isFetching) {
    return (
      <Screen title={TITLE}>
        <ErrorState
          error={error}
          onRetry={() => void Promise.all([run.refetch(), findings.refetch()])}
        />
      </Screen>
    );
  }
  if (run.isFetching || !run.data || !findings.data) {
    return (
      <Screen title={TITLE}>
        <ProgressCard {...progress} />
        <Skeleton />
      </Screen>
    );
  }
  if (findings.data.length === 0) {
    return (
      <Screen title={TITLE}>
        <StateView
          icon="search"
          tone="neutral"
          title="Nothing to check yet"
          message="Add a medicine or supplement to the Cabinet first."
        >
          <Button label="Scan a medicine" icon="scan" onPress={() => router.dismissTo('/scan')} />
        </StateView>
      </Screen>
    );
  }

  const { finishedAt, staleLabelIds } = run.data;
  return (
    <Screen
      title={TITLE}
      hasOwnScrolling
      footer={<Button label="Check again" variant="outline" icon="refresh" onPress={run.refetch} />}
    >
      <FlatList
        data={sortByUrgency(findings.data)}
        keyExtractor={({ item }) => item.id}
        contentContainerStyle={pageContent}
        ListHeaderComponent={<Summary findings={findings.data} finishedAt={finishedAt} />}
        renderItem={({ item }) => (
          <ItemFindingsCard
            findings={item}
            isLabelStale={staleLabelIds.includes(item.label?.id ?? '')}
          />
        )}
        ListFooterComponent={
          <Text variant="small" isSecondary>
            This compares names only. It doesn’t look at related medicines or interactions, and it
            can’t tell you whether a product is right for you. Check with your pharmacist.
          </Text>
        }
      />
    </Screen>
  );
}

function ProgressCard({ stage, completedStepCount, stepCount }: SafetyCheckProgress) {
  const title = stage === 'labels' ? 'Getting the latest labels…' : 'Looking for recalls…';
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      <ProgressBar value={completedStepCount} total={stepCount} accessibilityLabel={title} />
    </Card>
  );
}

function Summary({ findings, finishedAt }: { findings: ItemFindings[]; finishedAt: Date }) {
  const formatter = useFormatter();
  const { activeProfile } = useProfiles();
  const { concernCount, uncheckedCount } = summarizeFindings(findings);
  const uncheckedText =
    uncheckedCount > 0 && `${formatCount(uncheckedCount, 'check')} could not be done`;
  const title =
    concernCount > 0
      ? `${formatCount(concernCount, 'thing')} to ask your pharmacist`
      : uncheckedText || 'No name matches or recalls found';
  const dataDate = findings.find(({ recall }) => !recall.failure)?.recall.dataDate;
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {concernCount > 0 && uncheckedText && <Text variant="smallStrong">{uncheckedText}</Text>}
      <Text variant="small" isSecondary>
        For {activeProfile.name} · {formatter.formatInstantDate(finishedAt, 'monthDay')} at{' '}
        {formatter.formatInstantTime(finishedAt)}
        {dataDate && `\nFDA recall data as of ${formatter.formatDate(dataDate, 'withYear')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
