import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, spreadRow } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
}

/** Heads a group of cards. */
export function SectionHeading({ title, icon, trailing }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        {icon && <Icon name={icon} />}
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

/** Heads a group of form fields or settings. */
export function GroupCaption({ title }: { title: string }) {
  return (
    <Text role="heading" variant="captionStrong" isSecondary style={styles.caption}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { ...spreadRow, marginTop: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  caption: { marginTop: spacing.sm, letterSpacing: 0.5, textTransform: 'uppercase' },
});
