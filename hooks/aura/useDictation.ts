import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { DictationFailure, DictationSession } from '@/device/dictation';
import { useServices } from '@/hooks/useServices';

/** Ends a recording that was toggled on and forgotten. */
const MAX_RECORDING_MS = 60_000;

export interface DictationControl {
  isListening: boolean;
  failure: DictationFailure | undefined;
  start(): Promise<void>;
  stop(): void;
  dismissFailure(): void;
}

/** `session` is unset while the permission request runs. */
interface Attempt {
  session?: DictationSession;
}

/** Records only between `start` and `stop`, on a focused screen, in the foreground. */
export function useDictation(onTranscript: (transcript: string) => void): DictationControl {
  const { dictation } = useServices();
  const attemptRef = useRef<Attempt | null>(null);
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<DictationFailure>();

  const endAttempt = useCallback((newFailure?: DictationFailure) => {
    attemptRef.current = null;
    setIsListening(false);
    setFailure(newFailure);
  }, []);

  async function start(): Promise<void> {
    if (attemptRef.current) return;
    if (!dictation.getIsSupported()) return endAttempt('unsupported');
    const attempt: Attempt = {};
    attemptRef.current = attempt;
    try {
      if (!(await dictation.requestPermission())) return endAttempt('denied');
      if (attemptRef.current !== attempt) return;
      let hasTranscript = false;
      attempt.session = dictation.start({
        onTranscript(transcript) {
          hasTranscript = true;
          onTranscript(transcript);
        },
        onEnd: (cause) => endAttempt(hasTranscript && cause === 'noSpeech' ? undefined : cause),
      });
      setFailure(undefined);
      setIsListening(true);
      void impactAsync(ImpactFeedbackStyle.Medium);
    } catch {
      endAttempt('failed');
    }
  }

  const stop = useCallback(() => {
    if (attemptRef.current?.session) attemptRef.current.session.stop();
    else attemptRef.current = null;
  }, []);

  useEffect(() => {
    if (!isListening) return;
    const timer = setTimeout(stop, MAX_RECORDING_MS);
    return () => clearTimeout(timer);
  }, [isListening, stop]);

  useFocusEffect(
    useCallback(() => {
      const abort = () => {
        attemptRef.current?.session?.abort();
        endAttempt();
      };
      const subscription = AppState.addEventListener('change', (state) => {
        // The permission prompt also changes the app's state, and must not end the attempt.
        if (state !== 'active' && attemptRef.current?.session) abort();
      });
      return () => {
        subscription.remove();
        abort();
      };
    }, [endAttempt]),
  );

  return { isListening, failure, start, stop, dismissFailure: () => setFailure(undefined) };
}
