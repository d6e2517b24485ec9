import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/hooks/useTheme';

/** Screens draw their own header, so that its title follows the text-size setting. */
export function useStackOptions() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // A swipe anywhere on the screen would compete with the tour's cards and wide tables.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
  } as const;
}
