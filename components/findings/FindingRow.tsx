import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing, spreadRow } from '@/constants/layout';

interface FindingRowProps {
  title: string;
  /** With an icon, the row heads a card. */
  icon?: IconName;
  status: ReactNode;
  detail?: string;
}

/** One check with its outcome. The outcome moves to its own line when both do not fit. */
export function FindingRow({ title, icon, status, detail }: FindingRowProps) {
  return (
    <View accessible style={styles.finding}>
      <View style={styles.row}>
        <View style={styles.title}>
          {icon && <Icon name={icon} />}
          <Text variant={icon ? 'bodyStrong' : 'body'}>{title}</Text>
        </View>
        {status}
      </View>
      {!!detail && (
        <Text variant="small" isSecondary>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { gap: spacing.xs },
  row: spreadRow,
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
});
