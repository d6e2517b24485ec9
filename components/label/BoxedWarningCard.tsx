import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { LabelRecord, LabelSection } from '@/domain/label';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { QuotedSection } from './QuotedSection';

interface BoxedWarningCardProps {
  label: LabelRecord;
  section: LabelSection;
}

/** Framed as on the printed label, and never collapsed. */
export function BoxedWarningCard({ label, section }: BoxedWarningCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="warning" size={24} color={useColors().text} />
        <Text role="heading" variant="heading">
          Boxed warning
        </Text>
      </View>
      <Text variant="small" isSecondary>
        This is the FDA’s most serious kind of warning.
      </Text>
      <QuotedSection label={label} section={section} isAlwaysComplete />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderColor: colors.text, borderWidth: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
