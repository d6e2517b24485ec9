import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/hooks/useTheme';

/** Screens draw their own header, so that its title follows the text-size setting. */
export function useStackOptions() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
  } as const;
}
