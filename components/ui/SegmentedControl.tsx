import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
  /** For use over the header or the camera. */
  isOnDark?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const colors = useColors();
  const { track, thumb, text, selectedText } = props.isOnDark
    ? {
        track: colors.headerControl,
        thumb: colors.onHeader,
        text: colors.onHeader,
        selectedText: colors.navy,
      }
    : {
        track: colors.fill,
        thumb: colors.raisedFill,
        text: colors.textSecondary,
        selectedText: colors.text,
      };
  return (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      style={[styles.track, { backgroundColor: track }]}
    >
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: thumb }]}
          >
            <Text variant="smallStrong" color={isSelected ? selectedText : text} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md - 3,
  },
});
