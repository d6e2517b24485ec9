import { View } from 'react-native';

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
  const call = useAction(callNumber);
  return (
    <View style={styles.list}>
      {phoneNumbers.map(({ label, number }) => (
        <Touchable
          key={number}
          aria-label={`Call ${label}, ${number}`}
          onPress={() => call.run(number)}
          style={styles.row}
        >
          <Icon name="call" size={24} color={color} />
          <View style={styles.texts}>
            <Text variant={isCompact ? 'bodyStrong' : 'headline'} color={color}>
              {number}
            </Text>
            <Text variant="small">{label}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Ends a card that stands in for an answer. */
export function EmergencyFooter() {
  return (
    <>
      <Divider />
      <Text variant="smallStrong">In an emergency, call now</Text>
      <PhoneNumberRows phoneNumbers={EMERGENCY_NUMBERS} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.tones.danger.border,
    backgroundColor: colors.tones.danger.tint,
  },
  texts: { flex: 1 },
}));
