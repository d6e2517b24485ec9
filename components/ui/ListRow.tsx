import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for a tile or an avatar. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  isStrong?: boolean;
  isDestructive?: boolean;
}

function RowContent(props: RowContentProps) {
  const colors = useColors();
  const color = props.isDestructive ? colors.tones.danger.text : undefined;
  return (
    <>
      {props.leading ?? (props.icon && <Icon name={props.icon} color={color} />)}
      <View style={styles.texts}>
        <Text variant={props.isStrong ? 'bodyStrong' : 'body'} color={color}>
          {props.title}
        </Text>
        {!!props.subtitle && (
          <Text variant="small" isSecondary>
            {props.subtitle}
          </Text>
        )}
        {props.children}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps, Pick<TouchableProps, 'role' | 'aria-checked'> {
  onPress?(): void;
  accessibilityLabel?: string;
  /** Defaults to a chevron on a pressable row; null removes it. */
  trailing?: ReactNode;
}

/** A row of a `RowGroup`. */
export function ListRow({ onPress, accessibilityLabel, trailing, ...props }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      role={props.role}
      aria-checked={props['aria-checked']}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...props} />
      {trailing === undefined ? <Icon name="chevron-forward" size={20} /> : trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that the target is large. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.inert}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{ true: colors.primary, false: colors.controlBorder }}
          />
        </View>
      }
    />
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...props }: RadioRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={26}
          color={isSelected ? colors.primary : colors.controlBorder}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  inert: { pointerEvents: 'none' },
});
