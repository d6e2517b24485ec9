import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { Card } from './Card';

/** Placeholder cards while content loads. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulse]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '55%' }]} />
            <View style={[styles.line, { width: '85%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 44, height: 44, borderRadius: radius.md, backgroundColor: colors.fill },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 14, borderRadius: radius.sm, backgroundColor: colors.fill },
}));
