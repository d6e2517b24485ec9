import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pageColumn, radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { useOverlayStore } from '@/stores/overlayStore';

import { IconButton } from './IconButton';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function changeOpenSheetCount(change: number): void {
  useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + change }));
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <OverlayHost isActive>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View collapsable={false} onAccessibilityEscape={onClose} style={styles.sheet}>
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    ...pageColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.background,
    // In dark mode the backdrop alone does not show the sheet's edge.
    boxShadow: `0 0 0 1px ${colors.tones.neutral.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
}));
