import { ScrollView, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { pageContent, spacing } from '@/constants/layout';
import { useIsCompact } from '@/hooks/useTheme';
import { OFFLINE_DESCRIPTION } from '@/services/describeError';

import { UnavailableCard } from './UnavailableCard';

interface ChatWelcomeProps {
  isOnline: boolean;
  suggestions: string[];
  onAsk(text: string): void;
}

/** An empty chat. */
export function ChatWelcome({ isOnline, suggestions, onAsk }: ChatWelcomeProps) {
  const isCompact = useIsCompact();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
      {isOnline ? (
        <>
          <View style={styles.introduction}>
            {!isCompact && <IconTile icon="chatbubble-ellipses" tone="success" size={72} isRound />}
            <Text role="heading" variant="headline" isCentered>
              How can I help?
            </Text>
            <Text variant="small" isSecondary isCentered>
              I explain Doseleaf and quote official labels. I don’t give medical advice.
            </Text>
          </View>
          <RowGroup>
            {suggestions.map((text) => (
              <ListRow
                key={text}
                title={text}
                accessibilityLabel={text}
                onPress={() => onAsk(text)}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <UnavailableCard description={OFFLINE_DESCRIPTION} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
