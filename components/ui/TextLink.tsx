import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  onPress(): void;
}

/** A minor action inside a card, aligned with the card's text. */
export function TextLink({ label, accessibilityLabel, icon, onPress }: TextLinkProps) {
  const color = useColors().tones.success.text;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -6 },
});
