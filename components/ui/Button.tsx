import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'subtle' | 'danger' | 'plain' | 'inverse';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Set when `label` alone is ambiguous, as in a list. It should start with `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: ButtonVariant, colors: Colors) {
  const danger = colors.tones.danger.text;
  return {
    primary: { fill: colors.primary, border: colors.primary, content: colors.onPrimary },
    outline: { fill: colors.surface, border: colors.primary, content: colors.primary },
    subtle: { fill: colors.fill, border: colors.fill, content: colors.text },
    danger: { fill: colors.surface, border: danger, content: danger },
    plain: { fill: 'transparent', border: 'transparent', content: colors.primary },
    inverse: { fill: colors.onHeader, border: colors.onHeader, content: colors.navy },
  }[variant];
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, isLoading, isDisabled } = props;
  const { fill, border, content } = getVariantColors(variant, useColors());
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: fill, borderColor: border },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator color={content} />}
      {!isLoading && icon && <Icon name={icon} color={content} size={size === 'small' ? 18 : 22} />}
      <Text variant={size === 'small' ? 'smallStrong' : 'bodyStrong'} color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  regular: { minHeight: 54, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  small: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
