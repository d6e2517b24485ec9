import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { pageColumn, radius, spacing } from '@/constants/layout';
import { useChoosePhoto } from '@/hooks/scan/usePhotoCapture';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { type ScanMode, setScanMode } from '@/stores/scanStore';

const MODE_OPTIONS = [
  { label: 'Barcode', value: 'barcode' },
  { label: 'Label', value: 'label' },
] as const;

interface CameraTopBarProps {
  mode: ScanMode;
  isTorchOn: boolean;
  onToggleTorch(): void;
}

export function CameraTopBar({ mode, isTorchOn, onToggleTorch }: CameraTopBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const choosePhoto = useChoosePhoto();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.column}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" color={colors.onHeader} style={styles.title}>
            Scan
          </Text>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            accessibilityLabel={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            color={isTorchOn ? colors.navy : colors.onHeader}
            backgroundColor={isTorchOn ? colors.onHeader : colors.headerControl}
            onPress={onToggleTorch}
          />
          <IconButton
            icon="images-outline"
            accessibilityLabel="Choose a photo"
            color={colors.onHeader}
            backgroundColor={colors.headerControl}
            isDisabled={choosePhoto.isRunning}
            onPress={choosePhoto.run}
          />
        </View>
        <SegmentedControl
          isOnDark
          accessibilityLabel="What to scan"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(newMode) => newMode !== mode && setScanMode(newMode)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  column: { ...pageColumn, gap: spacing.md, paddingHorizontal: spacing.page },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
