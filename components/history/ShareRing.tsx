import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';

const SIZE = 84;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** Never rounds up to 100%, which would hide a missed dose. */
function formatShare(share: number): string {
  return `${share < 1 ? Math.min(99, Math.round(share * 100)) : 100}%`;
}

/** `share` is from 0 to 1, or null when there is nothing to count. */
export function ShareRing({ share }: { share: number | null }) {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.fill} />
        {!!share && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {share === null ? '–' : formatShare(share)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
