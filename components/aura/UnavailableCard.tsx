import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useTheme';
import type { ErrorDescription } from '@/services/describeError';

import { EmergencyFooter } from './EmergencyFooter';

interface UnavailableCardProps {
  description: ErrorDescription;
  onRetry?(): void;
}

/** Says why Aura cannot answer, with the numbers that an emergency question would have received. */
export function UnavailableCard({ description, onRetry }: UnavailableCardProps) {
  const color = useColors().tones.warning.text;
  const icon = description.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline';
  useAnnouncement(description.title);
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Icon name={icon} size={24} color={color} />
          <Text role="heading" variant="bodyStrong" color={color}>
            {description.title}
          </Text>
        </View>
        <Text variant="small" isSecondary>
          {description.message}
        </Text>
      </View>
      {onRetry && <Button label="Try again" icon="refresh" size="small" onPress={onRetry} />}
      <EmergencyFooter />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
