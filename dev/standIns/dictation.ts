import type { Dictation, DictationFailure } from '@/device/dictation';

import { getScenario, setScenario } from '@/dev/scenario';

const TRANSCRIPT = 'How do I set a reminder?';

const FAILURES_BY_SCENARIO: Record<string, DictationFailure | undefined> = {
  unsupported: 'unsupported',
  silent: 'noSpeech',
  failing: 'failed',
};

/**
 * Hears one fixed question. The scenario `dictation` can be `denied`, `unsupported`, `silent` or
 * `failing`. The stand-in writes `on` or `off` to the scenario `microphone`.
 */
export function createDictationStandIn(): Dictation {
  let scenario: string | null = null;
  return {
    getIsSupported: () => true,
    async requestPermission() {
      scenario = await getScenario('dictation');
      return scenario !== 'denied';
    },
    start(listener) {
      const failure = FAILURES_BY_SCENARIO[scenario ?? ''];
      const timer = setTimeout(() => (failure ? stop() : listener.onTranscript(TRANSCRIPT)), 600);
      function abort(): void {
        clearTimeout(timer);
        void setScenario('microphone', 'off');
      }
      function stop(): void {
        abort();
        listener.onEnd(failure);
      }
      void setScenario('microphone', 'on');
      return { stop, abort };
    },
  };
}
