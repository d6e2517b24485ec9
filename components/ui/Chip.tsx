import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  /** Set on filter chips only. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  isSelected,
  icon,
  trailingIcon,
}: ChipProps) {
  const colors = useColors();
  const contentColor = isSelected ? colors.onSelected : colors.text;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.selected, borderColor: colors.selected }
          : { backgroundColor: colors.surface, borderColor: colors.tones.neutral.border },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="smallStrong" color={contentColor}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways to the edges of the page. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: 22,
    borderWidth: 1,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
