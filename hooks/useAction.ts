import { useRef, useState } from 'react';

import { describeError } from '@/services/describeError';
import type { Services } from '@/services/services';
import { showToast } from '@/stores/overlayStore';

import { useServices } from './useServices';

export interface Action<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps a user's action: ignores repeat taps while it runs and shows a failure as a toast. */
export function useAction<Arguments extends unknown[]>(
  perform: (services: Services, ...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const services = useServices();
  // State alone is too late for a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(services, ...args);
    } catch (error) {
      const { title, message } = describeError(error);
      showToast(`${title}. ${message}`);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
