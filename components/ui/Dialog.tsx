import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useIsCompact } from '@/hooks/useTheme';
import type { OpenDialog } from '@/stores/overlayStore';

import { Button } from './Button';
import { Text } from './Text';

export function Dialog({ dialog }: { dialog: OpenDialog }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  useAnnouncement(dialog.title);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.close();
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  return (
    <View style={[styles.backdrop, { paddingVertical: insets.top + spacing.page }]}>
      <View
        collapsable={false}
        role="alertdialog"
        aria-modal
        aria-label={dialog.title}
        onAccessibilityEscape={() => dialog.close()}
        style={styles.card}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <Text role="heading" variant={isCompact ? 'bodyStrong' : 'heading'}>
            {dialog.title}
          </Text>
          {!!dialog.message && (
            <Text variant={isCompact ? 'small' : 'body'} isSecondary>
              {dialog.message}
            </Text>
          )}
        </ScrollView>
        <View style={styles.choices}>
          {dialog.choices.map((choice, index) => (
            <Button
              key={choice.label}
              label={choice.label}
              variant={choice.variant}
              size={isCompact ? 'small' : 'regular'}
              onPress={() => dialog.close(index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    backgroundColor: colors.backdrop,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderColor: colors.tones.neutral.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  choices: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
}));
