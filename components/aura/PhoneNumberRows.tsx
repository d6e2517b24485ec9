import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import type { PhoneNumber } from '@/domain/aura/chatMessage';
import { EMERGENCY_NUMBERS } from '@/domain/aura/emergencyNumbers';
import { useAction } from '@/hooks/useAction';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';
import { callNumber } from '@/services/aura/callNumber';

export function PhoneNumberRows({ phoneNumbers }: { phoneNumbers: PhoneNumber[] }) {
  const styles = useStyles();
  const color = useColors().tones.danger.text;
  const isCompact = useIsCompact();
  return (
    <View style={styles.list}>
      {phoneNumbers.map((phoneNumber) => (
        <CallButton
          key={phoneNumber.number}
          phoneNumber={phoneNumber}
          style={!isCompact && styles.wideButton}
        >
          <View style={styles.texts}>
            <Text variant={isCompact ? 'bodyStrong' : 'headline'} color={color}>
              {phoneNumber.number}
            </Text>
            <Text variant={isCompact ? 'caption' : 'small'}>{phoneNumber.label}</Text>
          </View>
        </CallButton>
      ))}
    </View>
  );
}

/** Ends a card that is shown instead of an answer. Short labels keep it on a small screen. */
export function EmergencyFooter() {
  const styles = useStyles();
  const color = useColors().tones.danger.text;
  const isCompact = useIsCompact();
  if (!isCompact) {
    return (
      <>
        <Divider />
        <Text variant="smallStrong">In an emergency, call now</Text>
        <PhoneNumberRows phoneNumbers={EMERGENCY_NUMBERS} />
      </>
    );
  }
  return (
    <View style={styles.list}>
      <Text variant="smallStrong">In an emergency, call now</Text>
      <View style={styles.shortButtons}>
        {EMERGENCY_NUMBERS.map((phoneNumber) => (
          <CallButton key={phoneNumber.number} phoneNumber={phoneNumber} style={styles.shortButton}>
            <Text variant="smallStrong" color={color}>
              {phoneNumber.shortLabel}
            </Text>
          </CallButton>
        ))}
      </View>
    </View>
  );
}

interface CallButtonProps {
  phoneNumber: PhoneNumber;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function CallButton({ phoneNumber: { label, number }, style, children }: CallButtonProps) {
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
  list: { gap: spacing.sm },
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
  wideButton: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  shortButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortButton: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
  texts: { flex: 1 },
}));
