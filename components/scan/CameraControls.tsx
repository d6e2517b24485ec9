import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { openSearch } from '@/hooks/scan/scanNavigation';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({ isReady, isBusy, onPress }: ShutterButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={() => onPress()}
      style={styles.shutter}
    >
      <View style={styles.shutterCenter}>
        {isBusy ? (
          <ActivityIndicator color={colors.navy} />
        ) : (
          <Icon name="camera" size={26} color={colors.navy} />
        )}
      </View>
    </Touchable>
  );
}

/** Looks like a field and opens Search, where the keyboard has room. */
export function NameFieldButton() {
  const styles = useStyles();
  return (
    <Touchable onPress={openSearch} style={styles.field}>
      <Icon name="search" />
      <Text isSecondary maxFontSizeMultiplier={1.3}>
        Type a name
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderColor: colors.onHeader,
    borderRadius: radius.pill,
    borderWidth: 4,
    backgroundColor: colors.cameraScrim,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onHeader,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
