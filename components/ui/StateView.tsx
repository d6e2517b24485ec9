import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useTheme';
import { describeError } from '@/services/describeError';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

/** An empty, denied or failed state, centered in the space that is left. */
export function StateView({ icon, tone = 'success', title, message, children }: StateViewProps) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 72 : 104} isRound />
      <Text role="heading" variant="headline" isCentered style={styles.title}>
        {title}
      </Text>
      <Text isSecondary isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry?(): void;
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps) {
  const description = describeError(error);
  const icon = description.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline';
  useAnnouncement(description.title);
  return (
    <StateView icon={icon} tone="warning" {...description}>
      {onRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      {children}
    </StateView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
