import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import type { Highlighter } from '@/domain/labels/allergyHighlights';
import { createThemedStyles } from '@/hooks/useTheme';

interface HighlightedTextProps extends TextProps {
  text: string;
  highlighter?: Highlighter;
}

export function HighlightedText({ text, highlighter, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  const content = highlighter?.(text).map((segment, index) =>
    segment.isHighlighted ? (
      <NativeText key={index} style={styles.highlight}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
  return <Text {...textProps}>{content ?? text}</Text>;
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    color: colors.tones.danger.text,
    backgroundColor: colors.tones.danger.tint,
    fontWeight: '700',
    textDecorationLine: 'underline',
  },
}));
