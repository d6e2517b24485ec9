import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { EMERGENCY_NUMBERS } from '@/domain/aura/emergencyNumbers';
import { useColors, useIsCompact } from '@/hooks/useTheme';

import { CallButton } from './CallButton';
import { PhoneNumberRows } from './PhoneNumberRows';

/** Ends a card that is shown instead of an answer. Short labels keep it on a small screen. */
export function EmergencyFooter() {
  const isCompact = useIsCompact();
  return (
    <>
      {!isCompact && <Divider />}
      <View style={styles.footer}>
        <Text variant="smallStrong">In an emergency, call now</Text>
        {isCompact ? <ShortCallButtons /> : <PhoneNumberRows phoneNumbers={EMERGENCY_NUMBERS} />}
      </View>
    </>
  );
}

function ShortCallButtons() {
  const color = useColors().tones.danger.text;
  return (
    <View style={styles.shortButtons}>
      {EMERGENCY_NUMBERS.map((phoneNumber) => (
        <CallButton key={phoneNumber.number} phoneNumber={phoneNumber} style={styles.shortButton}>
          <Text variant="smallStrong" color={color}>
            {phoneNumber.shortLabel}
          </Text>
        </CallButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  shortButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortButton: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
});
