import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import type { PhoneNumber } from '@/domain/aura/chatMessage';
import { useAction } from '@/hooks/useAction';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';
import { callNumber } from '@/services/aura/callNumber';

interface CallButtonProps {
  phoneNumber: PhoneNumber;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function CallButton({ phoneNumber: { label, number }, style, children }: CallButtonProps) {
  const styles = useStyles();
  const color = useColors().tones.danger.text;
  const isCompact = useIsCompact();
  const call = useAction(callNumber);
  return (
    <Touchable
      aria-label={`Call ${label}, ${number}`}
      onPress={() => call.run(number)}
      style={[styles.button, style]}
    >
      <Icon name="call" size={isCompact ? 18 : 24} color={color} />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.tones.danger.border,
    backgroundColor: colors.tones.danger.tint,
  },
}));
