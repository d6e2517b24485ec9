import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing } from '@/constants/layout';
import type { LotStatus } from '@/domain/findings/lots';
import type { Recall } from '@/domain/label';
import { useFormatter } from '@/hooks/useClock';

const PREVIEW_LENGTH = 300;

const CLASS_MEANINGS: Record<string, string | undefined> = {
  'Class I': 'FDA’s most serious class: use could cause serious harm.',
  'Class II': 'FDA’s middle class: use may cause temporary or reversible harm.',
  'Class III': 'FDA’s least serious class.',
};

const LOT_NOTICES = {
  named: { tone: 'danger', message: 'This recall names your lot. Call your pharmacist.' },
  allLots: {
    tone: 'danger',
    message: 'This recall may cover every lot. Read “Lots” below, and call your pharmacist.',
  },
  notNamed: {
    tone: 'warning',
    message:
      'Your lot was not found in this recall’s text. Lots can be written in other ways, so read them below.',
  },
} as const;

interface RecallDetailsProps {
  recall: Recall;
  /** Omitted for an earlier recall. */
  lotStatus?: LotStatus;
}

export function RecallDetails({ recall, lotStatus }: RecallDetailsProps) {
  const formatter = useFormatter();
  const { classification, initiationDate, matchedBy, recallNumber } = recall;
  return (
    <Card>
      <WrapRow>
        <Badge label={classification || 'Not classified'} tone={lotStatus ? 'danger' : 'neutral'} />
        {initiationDate && (
          <Badge label={`Started ${formatter.formatDate(initiationDate, 'withYear')}`} />
        )}
        {recall.isTerminated && <Badge label="Closed" />}
      </WrapRow>
      <View>
        <Text role="heading" variant="bodyStrong">
          {matchedBy === 'code' ? 'Names this product’s code' : 'May be this product'}
        </Text>
        <Text variant="small" isSecondary>
          {matchedBy === 'nameAndFirm' && 'It names the same product and maker, but no code. '}
          {CLASS_MEANINGS[classification]}
        </Text>
      </View>
      {lotStatus && lotStatus !== 'noLot' && (
        <Notice icon="alert-circle" {...LOT_NOTICES[lotStatus]} />
      )}
      <RecallField title="Reason" text={recall.reason} />
      <RecallField title="Lots" text={recall.codeInfo} />
      <RecallField title="Product" text={recall.productDescription} />
      <Text variant="caption" isSecondary>
        {[recall.recallingFirm, recallNumber].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

function RecallField({ title, text }: { title: string; text: string }) {
  const [isExpanded, setIsExpanded] = useState(text.length <= PREVIEW_LENGTH);
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" isSecondary>
        {title}
      </Text>
      <Text variant="small" selectable>
        {isExpanded
          ? text || 'Not given'
          : `${text.slice(0, PREVIEW_LENGTH).replace(/\s\S*$/, '')}…`}
      </Text>
      {!isExpanded && (
        <TextLink
          label="Show all"
          accessibilityLabel={`Show all: ${title}`}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
