import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pageColumn, radius, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { hideToast, type Toast } from '@/stores/overlayStore';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_DURATION_MS = 4000;
const READING_MS_PER_CHARACTER = 80;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and a one-row footer. */
const BOTTOM_OFFSET = 90;

export function ToastBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;
  useAnnouncement(message);

  useEffect(() => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const minimumMs = toast.action ? ACTION_DURATION_MS : MIN_DURATION_MS;
    const timer = setTimeout(
      hideToast,
      Math.max(minimumMs, toast.message.length * READING_MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.bar}>
        <Text variant="small" color={colors.onHeader} style={styles.message} onPress={hideToast}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="smallStrong" color={colors.headerSuccess}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    pointerEvents: 'box-none',
  },
  bar: {
    ...pageColumn,
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.headerControl,
    borderRadius: radius.md,
    borderWidth: 1,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
