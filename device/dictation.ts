import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

export type DictationFailure = 'denied' | 'unsupported' | 'noSpeech' | 'failed';

export interface DictationListener {
  /** Receives everything heard so far, which replaces the previous transcript. */
  onTranscript(transcript: string): void;
  /** Called once, when the microphone is off. It is not called after `abort`. */
  onEnd(failure?: DictationFailure): void;
}

export interface DictationSession {
  /** Turns the microphone off and finishes the transcript. */
  stop(): void;
  /** Turns the microphone off and reports nothing more. */
  abort(): void;
}

/** Speech to text that never leaves the device. */
export interface Dictation {
  getIsSupported(): boolean;
  /** Shows the system's microphone prompt if needed. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  start(listener: DictationListener): DictationSession;
}

/** Below this API level the library falls back to a recognizer that may use the network. */
const MIN_ANDROID_API_LEVEL = 33;

const FAILURES_BY_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationFailure>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'unsupported',
  'service-not-allowed': 'unsupported',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

function getIsSupported(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  // iOS reports on-device support for the device's own language only, and Aura reads only English.
  return getLocales()[0].languageCode === 'en' && recognizer.supportsOnDeviceRecognition();
}

async function requestPermission(): Promise<boolean> {
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

function startSession(listener: DictationListener): DictationSession {
  let finalText = '';
  let failure: DictationFailure | undefined;
  const subscriptions = [
    // In continuous mode, a result holds only the words since the last final result.
    recognizer.addListener('result', ({ results, isFinal }) => {
      const segment = results[0]?.transcript.trim();
      if (!segment) return;
      const transcript = `${finalText} ${segment}`.trim();
      if (isFinal) finalText = transcript;
      listener.onTranscript(transcript);
    }),
    recognizer.addListener('error', ({ error }) => {
      failure = FAILURES_BY_CODE[error] ?? 'failed';
    }),
    recognizer.addListener('end', () => {
      removeListeners();
      listener.onEnd(failure);
    }),
  ];
  const removeListeners = () => subscriptions.forEach((subscription) => subscription.remove());

  recognizer.start({
    lang: getLocales()[0].languageTag,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
  });
  return {
    stop: () => recognizer.stop(),
    abort() {
      removeListeners();
      recognizer.abort();
    },
  };
}

export const deviceDictation: Dictation = {
  getIsSupported,
  requestPermission,
  start: startSession,
};
