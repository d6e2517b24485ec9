import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

const BAR_HEIGHTS = [26, 40, 32, 50, 36, 44, 56];

export function ProHero() {
  const styles = useStyles();
  const { text, border } = useColors().tones.accent;
  const isCompact = useIsCompact();
  return (
    <View style={styles.hero}>
      {!isCompact && (
        <View aria-hidden style={styles.picture}>
          <Svg width={188} height={56}>
            {BAR_HEIGHTS.map((height, index) => (
              <Rect
                key={index}
                x={index * 28}
                y={56 - height}
                width={20}
                height={height}
                rx={6}
                fill={index === BAR_HEIGHTS.length - 1 ? text : border}
              />
            ))}
          </Svg>
        </View>
      )}
      <Text role="heading" variant="headline" isCentered>
        See your Health Week
      </Text>
      <Text variant="small" isCentered>
        Seven days of steps, sleep and heart rate from your phone’s health app. It all stays on this
        phone.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.page,
    borderRadius: radius.lg,
    backgroundColor: colors.tones.accent.tint,
  },
  picture: { marginVertical: spacing.xs },
}));
