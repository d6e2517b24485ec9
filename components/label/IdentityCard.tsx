import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProductTile } from '@/components/ui/ProductTile';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing } from '@/constants/layout';
import type { LabelRecord } from '@/domain/label';
import { describeProduct, KIND_NAMES } from '@/domain/labels/describeProduct';
import type { ProductIdentity } from '@/domain/labels/productIdentity';
import type { IdentificationBasis } from '@/hooks/label/labelRoute';
import { useIsCompact } from '@/hooks/useTheme';

const CONFIDENCE_BADGES: Record<IdentificationBasis, BadgeProps> = {
  match: { label: 'High confidence', icon: 'locate-outline' },
  choice: { label: 'You chose this', icon: 'person-outline' },
};

interface IdentityCardProps {
  label: LabelRecord;
  product: ProductIdentity;
  /** Absent when the label was opened from the Cabinet or from Aura. */
  basis?: IdentificationBasis;
}

export function IdentityCard({ label, product, basis }: IdentityCardProps) {
  const isCompact = useIsCompact();
  return (
    <Card>
      <View style={styles.row}>
        {!isCompact && <ProductTile kind={label.kind} size={52} />}
        <View style={styles.texts}>
          <Text role="heading" variant={isCompact ? 'heading' : 'headline'}>
            {product.productName}
          </Text>
          <Text variant="small" isSecondary>
            {describeProduct({ ...label, ...product }).join('\n')}
          </Text>
        </View>
      </View>
      <WrapRow>
        <Badge
          label={label.isPrescription ? 'Prescription drug' : KIND_NAMES[label.kind]}
          tone="info"
        />
        {basis && <Badge {...CONFIDENCE_BADGES[basis]} />}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
