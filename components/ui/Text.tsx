import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type TextVariant, textVariants } from '@/constants/typography';
import { useColors, useTextScale } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A value from `useColors`. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function getFontStyle(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight, fontWeight } = textVariants[variant];
  return {
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
    fontWeight,
  };
}

/** All text goes through this component, so that it follows the text-size setting. */
export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const scale = useTextScale();
  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxSystemScale}
      style={[
        getFontStyle(variant, scale),
        { color: color ?? (isSecondary ? colors.textSecondary : colors.text), flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
