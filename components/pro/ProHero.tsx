import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { METRIC_APPEARANCES } from '@/components/health/metricAppearances';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

const BAR_HEIGHTS = [26, 40, 32, 50, 36, 44, 56];

export function ProHero() {
  const styles = useStyles();
  const { tones } = useColors();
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
                fill={index === BAR_HEIGHTS.length - 1 ? tones.accent.text : tones.accent.border}
              />
            ))}
          </Svg>
        </View>
      )}
      <Text role="heading" variant="headline" isCentered>
        See your Health Week
      </Text>
      <Text variant="small" isCentered>
        {isCompact ? 'Steps, sleep and heart rate.' : 'Seven days of charts from your health app.'}{' '}
        The data stays on this phone.
      </Text>
      {!isCompact && (
        <View style={styles.metrics}>
          {Object.values(METRIC_APPEARANCES).map(({ title, icon, tone }) => (
            <View key={title} style={styles.metric}>
              <Icon name={icon} size={18} color={tones[tone].text} />
              <Text variant="captionStrong">{title}</Text>
            </View>
          ))}
        </View>
      )}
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
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  metric: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
