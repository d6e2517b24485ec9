import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export interface Dictation {
  getIsSupported(): boolean;
}

export const deviceDictation: Dictation = {
  getIsSupported: () => ExpoSpeechRecognitionModule.supportsOnDeviceRecognition(),
};
