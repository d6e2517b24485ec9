import type { Dictation } from '@/device/dictation';

export function createDictationStandIn(): Dictation {
  return { getIsSupported: () => false };
}
