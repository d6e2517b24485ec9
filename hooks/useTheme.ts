import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, colorSchemes } from '@/constants/colors';
import { textSizeScales } from '@/constants/typography';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Below this width, in points at the default text size, rows of text no longer fit side by side. */
const COMPACT_WIDTH = 340;

export function useColors(): Colors {
  return colorSchemes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Returns a hook that yields the style sheet for the current color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(createStyles(colorSchemes.light));
  const dark = StyleSheet.create(createStyles(colorSchemes.dark));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}

export function useTextScale(): number {
  return usePreferencesStore((preferences) => textSizeScales[preferences.textSize]);
}

/** True on a narrow screen or with large text, where rows should stack their parts. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useTextScale() * fontScale) < COMPACT_WIDTH;
}
