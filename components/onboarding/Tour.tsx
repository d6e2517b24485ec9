import { useRef, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { pageColumn, radius, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { TourCard } from './TourCard';
import { TOUR_CARDS, type TourCardContent } from './tourCards';

const CARDS = [...TOUR_CARDS];

export function Tour({ finishLabel, onFinish }: { finishLabel: string; onFinish(): void }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const swiperRef = useRef<Swiper<TourCardContent>>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const [deckLayout, setDeckLayout] = useState<LayoutRectangle>();
  const isLastCard = cardIndex === CARDS.length - 1;
  useAnnouncement(
    cardIndex > 0 ? `${CARDS[cardIndex].title}. ${CARDS[cardIndex].message}` : undefined,
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        <View style={styles.brandRow}>
          <Icon name="leaf" size={24} color={colors.headerSuccess} />
          <Text variant="heading" color={colors.onHeader} style={styles.brand}>
            Doseleaf
          </Text>
          <Touchable onPress={onFinish} style={styles.skip}>
            <Text color={colors.onHeaderMuted}>Skip</Text>
          </Touchable>
        </View>
        <View style={styles.deck} onLayout={({ nativeEvent }) => setDeckLayout(nativeEvent.layout)}>
          {deckLayout && (
            // The deck renders its cards once, so it is remounted for each card and size.
            <Swiper
              key={`${cardIndex}-${deckLayout.width}-${deckLayout.height}`}
              ref={swiperRef}
              cards={CARDS}
              cardIndex={cardIndex}
              renderCard={(card) => <TourCard card={card} height={deckLayout.height} />}
              cardStyle={{ top: 0, left: 0, width: deckLayout.width, height: deckLayout.height }}
              backgroundColor="transparent"
              verticalSwipe={false}
              disableLeftSwipe={isLastCard}
              disableRightSwipe={cardIndex === 0}
              swipeAnimationDuration={isMotionReduced ? 0 : 220}
              onSwipedLeft={() => setCardIndex(cardIndex + 1)}
              onSwipedRight={() => setCardIndex(cardIndex - 1)}
            />
          )}
        </View>
        <View
          accessible
          role="img"
          aria-label={`Card ${cardIndex + 1} of ${CARDS.length}`}
          style={styles.dots}
        >
          {CARDS.map(({ picture }, index) => (
            <View key={picture} style={[styles.dot, index === cardIndex && styles.currentDot]} />
          ))}
        </View>
        <Button
          variant="inverse"
          label={isLastCard ? finishLabel : 'Next'}
          onPress={isLastCard ? onFinish : () => swiperRef.current?.swipeLeft()}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.header },
  column: {
    ...pageColumn,
    flex: 1,
    gap: spacing.lg,
    padding: spacing.page,
    paddingTop: spacing.sm,
  },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  brand: { flex: 1 },
  skip: { alignItems: 'flex-end', justifyContent: 'center' },
  deck: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.onHeaderMuted,
    opacity: 0.5,
  },
  currentDot: { width: 24, backgroundColor: colors.onHeader, opacity: 1 },
}));
