import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Richer text than `title` and `message`, shown beside the icon. */
  body?: ReactNode;
  /** Buttons or details, shown under the message. */
  children?: ReactNode;
}

/** A tinted box for a banner, a finding or a disclaimer. */
export function Notice(props: NoticeProps) {
  const { tone = 'neutral', icon = 'information-circle-outline', title, message, children } = props;
  const { text, tint, border } = useColors().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: border }]}>
      <View style={styles.row}>
        <Icon name={icon} size={24} color={text} />
        <View style={styles.texts}>
          {!!title && (
            <Text role="heading" variant="bodyStrong" color={text}>
              {title}
            </Text>
          )}
          {!!message && <Text variant="small">{message}</Text>}
          {props.body}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg, borderWidth: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
