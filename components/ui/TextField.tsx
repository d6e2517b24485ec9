import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors, useTextScale } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { getFontStyle, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, icon, trailing, style, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const { fontSize } = getFontStyle('body', useTextScale());
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={textVariants.body.maxSystemScale}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { fontSize }, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" isSecondary>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  const styles = useStyles();
  const color = useColors().tones.danger.text;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={20} color={color} />
      <Text variant="small" color={color}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 6,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: {
    borderColor: colors.tones.danger.text,
    boxShadow: `0 0 0 1px ${colors.tones.danger.text}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: 6 },
}));
