import { router } from 'expo-router';
import { type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { ProductTile } from '@/components/ui/ProductTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/layout';
import type { AllergyFinding } from '@/domain/allergies/checkAllergies';
import type { ItemFindings } from '@/domain/findings/itemFindings';
import type { RecallFinding } from '@/domain/findings/recallFinding';
import type { Formatter } from '@/domain/formatter';
import { getSearchHref, getStoredLabelHref } from '@/hooks/label/labelRoute';
import { useFormatter } from '@/hooks/useClock';

import { FindingRow } from './FindingRow';
import {
  describeMatchEvidence,
  describeRecallStatus,
  describeRepeat,
  getAllergyBadge,
  getRecallBadge,
  listRecallSummaries,
  UNCHECKED_ALLERGY_REASONS,
} from './findingWording';

interface ItemFindingsCardProps {
  findings: ItemFindings;
  /** The label could not be refreshed, so its cached copy was compared. */
  isLabelStale: boolean;
}

function describeAllergyEvidence(
  allergy: AllergyFinding,
  isLabelStale: boolean,
): string | undefined {
  if (allergy.status === 'match') return describeMatchEvidence(allergy.matches);
  if (allergy.status === 'notChecked') return UNCHECKED_ALLERGY_REASONS[allergy.reason];
  return allergy.status === 'noMatch' && isLabelStale
    ? 'Compared with the saved label.'
    : undefined;
}

function describeRecallEvidence(finding: RecallFinding, formatter: Formatter): string {
  const lines = listRecallSummaries(finding);
  if (finding.failure) lines.push(describeRecallStatus(finding, formatter));
  return lines.join('\n');
}

function getNextStep({ label, recall }: ItemFindings): string | undefined {
  if (!label) return 'Find its label';
  return recall.status === 'found' ? 'See the recall’s reason and lots' : undefined;
}

function PaddedRow(props: ComponentProps<typeof FindingRow>) {
  return (
    <View style={styles.row}>
      <FindingRow {...props} />
    </View>
  );
}

export function ItemFindingsCard({ findings, isLabelStale }: ItemFindingsCardProps) {
  const formatter = useFormatter();
  const { item, label, allergy, recall, repeatedIngredients, isExpired } = findings;

  function openItem(): void {
    router.push(
      label
        ? getStoredLabelHref(label, item.id)
        : getSearchHref({ linkItemId: item.id }, item.name),
    );
  }

  return (
    <RowGroup>
      <ListRow
        isStrong
        title={item.name}
        subtitle={getNextStep(findings)}
        leading={<ProductTile kind={label?.kind} />}
        onPress={openItem}
      />
      <PaddedRow
        title="Allergy"
        status={<Badge {...getAllergyBadge(allergy)} />}
        detail={describeAllergyEvidence(allergy, isLabelStale)}
      />
      <PaddedRow
        title="Recall"
        status={<Badge {...getRecallBadge(recall)} />}
        detail={describeRecallEvidence(recall, formatter)}
      />
      {repeatedIngredients.length > 0 && (
        <PaddedRow
          title="Ingredient"
          status={<Badge label="Listed twice" tone="warning" icon="copy" />}
          detail={repeatedIngredients.map(describeRepeat).join('\n')}
        />
      )}
      {item.expiryDate && (
        <PaddedRow
          title={isExpired ? 'Expired' : 'Expires'}
          status={
            <Badge
              label={formatter.formatDate(item.expiryDate, 'withYear')}
              tone={isExpired ? 'danger' : 'neutral'}
            />
          }
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
