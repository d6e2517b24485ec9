import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { PhoneNumber } from '@/domain/aura/chatMessage';
import { useColors, useIsCompact } from '@/hooks/useTheme';

import { CallButton } from './CallButton';

export function PhoneNumberRows({ phoneNumbers }: { phoneNumbers: PhoneNumber[] }) {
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

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  wideButton: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
