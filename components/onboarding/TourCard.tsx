import { ScrollView, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles, useIsCompact } from '@/hooks/useTheme';

import { TourPicture } from './TourPicture';
import type { TourCardContent } from './tourCards';

const MAX_PICTURE_SIZE = 220;

export function TourCard({ card, height }: { card: TourCardContent; height: number }) {
  const styles = useStyles();
  const pictureSize = Math.min(MAX_PICTURE_SIZE, height * (useIsCompact() ? 0.2 : 0.42));
  return (
    <View style={[styles.card, { height }]}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        {/* While the deck is the responder, a phone disables this scroll view. The deck still takes swipes. */}
        <View onStartShouldSetResponder={() => true} style={styles.content}>
          <Animated.View key={card.picture} entering={ZoomIn.duration(250)} style={styles.picture}>
            <TourPicture picture={card.picture} size={pictureSize} />
          </Animated.View>
          <Text role="heading" variant="headline" isCentered>
            {card.title}
          </Text>
          <Text isSecondary isCentered>
            {card.message}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.header, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.page,
  },
  picture: { marginBottom: spacing.sm },
}));
