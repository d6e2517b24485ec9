import { spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { askConfirmation, showToast } from '@/stores/overlayStore';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadSampleFamily } from './sampleFamily';
import { NotificationOverlay } from './standIns/reminders/NotificationOverlay';

const IS_BROWSER = Platform.OS === 'web';

const CAPTIONS_BY_RECORD_SOURCE: Record<string, string> = {
  samples: 'Sample labels, not real products',
  directory: 'Saved labels, may be out of date',
  live: 'Live labels',
};

/** Says on every screen where the labels come from, and offers the sample family. */
export function DevFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { api } = useServices();
  const [caption, setCaption] = useState('Development build');

  useEffect(() => {
    api.instance.get<{ recordSource: string }>('/dev/status').then(
      ({ data }) => setCaption(CAPTIONS_BY_RECORD_SOURCE[data.recordSource]),
      () => setCaption('Development server not reachable'),
    );
  }, [api]);

  const addSampleFamily = useAction(async (services) => {
    const isConfirmed = await askConfirmation({
      title: 'Add a sample family?',
      message: 'This adds three made-up people with medicines and history.',
      confirmLabel: 'Add sample family',
    });
    if (!isConfirmed) return;
    await loadSampleFamily(services);
    showToast('Sample family added');
  });

  return (
    <View style={[styles.fill, !IS_BROWSER && styles.stripAtBottom]}>
      <View style={[styles.strip, { paddingBottom: insets.bottom }]}>
        <Text numberOfLines={1} allowFontScaling={false} style={styles.caption}>
          {caption}
        </Text>
        <Pressable role="button" hitSlop={spacing.md} onPress={() => addSampleFamily.run()}>
          <Text allowFontScaling={false} style={[styles.caption, styles.link]}>
            Sample family
          </Text>
        </Pressable>
      </View>
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {IS_BROWSER && <NotificationOverlay />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  // KeyboardAvoidingView needs the screens to start at the top of the window.
  stripAtBottom: { flexDirection: 'column-reverse' },
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.header,
  },
  caption: { fontSize: 12, lineHeight: 28, color: colors.onHeaderMuted },
  link: { textDecorationLine: 'underline' },
}));
