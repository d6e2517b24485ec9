import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time that the app returns to the foreground. */
export function useForegroundEffect(onForeground: () => unknown): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
