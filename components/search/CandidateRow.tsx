import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { ProductTile } from '@/components/ui/ProductTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing } from '@/constants/layout';
import type { Candidate } from '@/domain/label';
import { describeProduct, KIND_NAMES } from '@/domain/labels/describeProduct';
import { useIsCompact } from '@/hooks/useTheme';

interface CandidateRowProps {
  candidate: Candidate;
  onPress(): void;
}

export function CandidateRow({ candidate, onPress }: CandidateRowProps) {
  const { productName, kind, packageDetail, isRepackager } = candidate;
  const isCompact = useIsCompact();
  const lines = [...describeProduct(candidate), packageDetail].filter(Boolean);
  const marks = [kind === 'supplement' && KIND_NAMES[kind], isRepackager && 'Repackager'].filter(
    (mark) => mark !== false,
  );
  return (
    <ListRow
      isStrong
      title={productName}
      subtitle={lines.join('\n')}
      accessibilityLabel={[productName, ...lines, ...marks].join(', ')}
      leading={isCompact ? undefined : <ProductTile kind={kind} />}
      onPress={onPress}
    >
      {marks.length > 0 && (
        <View style={styles.marks}>
          <WrapRow>
            {marks.map((mark) => (
              <Badge key={mark} label={mark} />
            ))}
          </WrapRow>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ marks: { marginTop: spacing.xs } });
