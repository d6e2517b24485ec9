import { StyleSheet } from 'react-native';

import { radius } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: string;
  backgroundColor?: string;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, { backgroundColor: props.backgroundColor }]}
    >
      <Icon name={props.icon} size={24} color={props.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
