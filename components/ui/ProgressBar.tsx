import { View } from 'react-native';

import { radius } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

interface ProgressBarProps {
  value: number;
  total: number;
  accessibilityLabel: string;
}

export function ProgressBar({ value, total, accessibilityLabel }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = total > 0 ? Math.min(100, (100 * value) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
