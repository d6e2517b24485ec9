import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { getQuestionError } from '@/domain/aura/questions';
import { type DictationControl, useDictation } from '@/hooks/aura/useDictation';
import { useIsKeyboardOpen } from '@/hooks/aura/useIsKeyboardOpen';
import { useColors } from '@/hooks/useTheme';

import { DictationStatus } from './DictationStatus';

const BUTTON_SIZE = 54;
/** Send stays this long after a question, so that a double tap cannot start the microphone. */
const DOUBLE_TAP_MS = 700;

interface ComposerProps {
  draft: string;
  onChangeDraft(draft: string): void;
  suggestions: string[];
  onAsk(text: string, onStored?: () => void): void;
}

export function Composer({ draft, onChangeDraft, suggestions, onAsk }: ComposerProps) {
  const dictation = useDictation(onChangeDraft);
  const isKeyboardOpen = useIsKeyboardOpen();
  const [hasJustSent, setHasJustSent] = useState(false);
  const hasDraft = draft.trim() !== '';
  const error = getQuestionError(draft);
  const isIdle = !hasDraft && !isKeyboardOpen && !dictation.isListening && !dictation.failure;

  useEffect(() => {
    if (!hasJustSent) return;
    const timer = setTimeout(() => setHasJustSent(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [hasJustSent]);

  function sendDraft(): void {
    if (!hasDraft || error) return;
    dictation.dismissFailure();
    onAsk(draft, () => {
      setHasJustSent(true);
      onChangeDraft('');
    });
  }

  return (
    <>
      <DictationStatus dictation={dictation} />
      {isIdle && suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => onAsk(text)} />
          ))}
        </ChipScroller>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label="Your question"
            isLabelHidden
            placeholder="Ask Aura"
            value={draft}
            error={error}
            editable={!dictation.isListening}
            multiline
            numberOfLines={draft === '' ? 1 : undefined}
            returnKeyType="send"
            blurOnSubmit
            onChangeText={onChangeDraft}
            onSubmitEditing={sendDraft}
            style={styles.input}
          />
        </View>
        {(hasDraft || hasJustSent) && !dictation.isListening ? (
          <RoundButton
            icon="arrow-up"
            aria-label="Send"
            disabled={!hasDraft || !!error}
            onPress={sendDraft}
          />
        ) : (
          <MicrophoneButton dictation={dictation} />
        )}
      </View>
    </>
  );
}

/** A tap toggles the microphone. A long press records until it is released. */
function MicrophoneButton({ dictation }: { dictation: DictationControl }) {
  const { isListening, start, stop } = dictation;
  const isHeldRef = useRef(false);
  return (
    <RoundButton
      icon={isListening ? 'stop' : 'mic'}
      isRecording={isListening}
      aria-label={isListening ? 'Stop listening' : 'Ask by voice'}
      onPress={isListening ? stop : start}
      onLongPress={() => {
        isHeldRef.current = true;
        void start();
      }}
      onPressOut={() => {
        if (isHeldRef.current) stop();
        isHeldRef.current = false;
      }}
    />
  );
}

interface RoundButtonProps extends TouchableProps {
  icon: IconName;
  isRecording?: boolean;
}

function RoundButton({ icon, isRecording, ...props }: RoundButtonProps) {
  const colors = useColors();
  const backgroundColor = isRecording ? colors.tones.danger.text : colors.primary;
  return (
    <Touchable style={[styles.button, { backgroundColor }]} {...props}>
      <Icon name={icon} size={26} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: BUTTON_SIZE - 2, maxHeight: 124, paddingTop: 15 },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
