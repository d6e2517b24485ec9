import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: colors.cardShadow,
  },
}));
