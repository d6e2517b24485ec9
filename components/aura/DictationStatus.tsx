import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { radius, spacing } from '@/constants/layout';
import type { DictationFailure } from '@/device/dictation';
import type { DictationControl } from '@/hooks/aura/useDictation';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { openAppSettings } from '@/services/openLink';

const FAILURE_MESSAGES: Record<DictationFailure, string> = {
  denied: 'The microphone is off for Doseleaf. You can still type.',
  unsupported: 'Voice isn’t available here. Tap the box, then the microphone on your keyboard.',
  noSpeech: 'I didn’t hear anything. Tap the microphone and try again.',
  failed: 'Listening stopped. Try again, or type your question.',
};

/** Shows that the microphone is on, or why it is not. */
export function DictationStatus({ dictation }: { dictation: DictationControl }) {
  const { isListening, failure } = dictation;
  const styles = useStyles();
  const colors = useColors();
  const openSettings = useAction(openAppSettings);
  // Listening is not announced, because the recognizer would transcribe the screen reader.
  useAnnouncement(failure && FAILURE_MESSAGES[failure]);

  if (isListening) {
    return (
      <View style={styles.listening}>
        <View style={styles.dot} />
        <Text variant="smallStrong" color={colors.tones.danger.text}>
          Listening…
        </Text>
      </View>
    );
  }
  if (!failure) return null;
  return (
    <View style={styles.failure}>
      <View style={styles.failureTexts}>
        <Text variant="small" maxFontSizeMultiplier={1.3}>
          {FAILURE_MESSAGES[failure]}
        </Text>
        {failure === 'denied' && <TextLink label="Open Settings" onPress={openSettings.run} />}
      </View>
      <IconButton icon="close" accessibilityLabel="Dismiss" onPress={dictation.dismissFailure} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  listening: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 44,
    borderRadius: radius.md,
    backgroundColor: colors.tones.danger.tint,
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.tones.danger.text },
  failure: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.tones.warning.tint,
  },
  failureTexts: { flex: 1, gap: spacing.xs, paddingVertical: 10 },
}));
