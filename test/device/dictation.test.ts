import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceDictation } from '@/device/dictation';

const mockListeners = new Map<string, (event?: unknown) => void>();

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: false }),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: () => true,
    start: jest.fn(),
    abort: jest.fn(),
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

function setLanguage(languageTag: string) {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag, languageCode: languageTag.slice(0, 2) } as never]);
}

function setOsVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function startSession() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  return { listener, session: deviceDictation.start(listener) };
}

function emitResult(transcript: string, isFinal: boolean) {
  mockListeners.get('result')?.({ results: [{ transcript }], isFinal });
}

beforeEach(() => {
  setLanguage('en-US');
  setOsVersion(34);
});

test('recognition is required to stay on the device', () => {
  startSession();

  expect(recognizer.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'en-US' }),
  );
});

test('a device in another language is unsupported', () => {
  setLanguage('es-US');

  expect(deviceDictation.getIsSupported()).toBe(false);
});

test('only Android is unsupported below API level 33', () => {
  setOsVersion(32);

  expect(deviceDictation.getIsSupported()).toBe(Platform.OS === 'ios');
});

test('a refused microphone prompt is a denial', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await deviceDictation.requestPermission()).toBe(false);
});

test('words after a pause are added to the transcript', () => {
  const { listener } = startSession();

  emitResult('What', false);
  emitResult('What are', true);
  emitResult(' the warnings', false);

  expect(listener.onTranscript).toHaveBeenLastCalledWith('What are the warnings');
});

test('a missing language model ends as unsupported', () => {
  const { listener } = startSession();

  mockListeners.get('error')?.({ error: 'language-not-supported' });
  mockListeners.get('end')?.();

  expect(listener.onEnd.mock.calls).toEqual([['unsupported']]);
});

test('abort turns the recognizer off and stops listening to it', () => {
  startSession().session.abort();

  expect(recognizer.abort).toHaveBeenCalled();
  expect(mockListeners.size).toBe(0);
});
