import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

import { ReplyBubble } from './ChatBubbles';
import { EmergencyFooter } from './EmergencyFooter';

/** An emergency question must not wait for the request's timeout to get the numbers. */
const SLOW_REPLY_MS = 5000;

export function WaitingBubble() {
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REPLY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ReplyBubble isWide={isSlow}>
      <View accessible role="progressbar" aria-label="Aura is looking it up" style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text isSecondary>{isSlow ? 'Still looking…' : 'Looking it up…'}</Text>
      </View>
      {isSlow && <EmergencyFooter />}
    </ReplyBubble>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
