import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LabelSource } from '@/domain/label';
import { SOURCE_NAMES } from '@/domain/labels/describeProduct';

interface SourceLineProps {
  source: LabelSource;
  /** The section's heading on the label. */
  heading: string;
}

/** Says where a quote comes from, such as "FDA label · Uses". */
export function SourceLine({ source, heading }: SourceLineProps) {
  return (
    <View style={styles.line}>
      <Icon name="document-text-outline" size={18} />
      <Text variant="caption" isSecondary>
        {SOURCE_NAMES[source].short} · {heading}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
