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
function formatPercentage(takenFraction: number): string {
  return `${takenFraction < 1 ? Math.min(99, Math.round(takenFraction * 100)) : 100}%`;
}

/** `takenFraction` is from 0 to 1, or null when there is nothing to count. */
export function AdherenceRing({ takenFraction }: { takenFraction: number | null }) {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.fill} />
        {!!takenFraction && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[takenFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {takenFraction === null ? '–' : formatPercentage(takenFraction)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
