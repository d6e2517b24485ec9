import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import type { BarcodeProblem } from '@/domain/barcodes/parseBarcode';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import type { ScanMode } from '@/stores/scanStore';

export type HintName = ScanMode | BarcodeProblem | 'offline' | 'unknownBarcode';

const HINTS: Record<HintName, { title: string; message: string; isWarning?: boolean }> = {
  barcode: { title: 'Hold the barcode in the frame', message: 'It scans by itself' },
  label: { title: 'Fill the frame with the label', message: 'Show the name and strength' },
  unknownBarcode: {
    title: 'Photograph the same package',
    message: 'Then you can link its barcode',
  },
  offline: {
    title: 'Needs a connection',
    message: 'Only barcodes that you linked work offline.',
    isWarning: true,
  },
  wrongCheckDigit: {
    title: 'That barcode didn’t read correctly',
    message: 'Its digits don’t add up. Flatten it and try again, or use Label.',
    isWarning: true,
  },
  notProductCode: {
    title: 'That looks like a pharmacy’s own barcode',
    message: 'It doesn’t name the product. Use Label, or type the name.',
    isWarning: true,
  },
};

export function CameraHint({ name }: { name: HintName }) {
  const styles = useStyles();
  const colors = useColors();
  const { title, message, isWarning } = HINTS[name];
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={[styles.hint, isWarning && styles.warning]}>
      <Text
        variant="bodyStrong"
        color={isWarning ? colors.headerWarning : colors.onHeader}
        maxFontSizeMultiplier={1.2}
        isCentered
      >
        {title}
      </Text>
      <Text variant="small" color={colors.onHeader} maxFontSizeMultiplier={1.2} isCentered>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.cameraScrim,
  },
  warning: { backgroundColor: colors.camera },
}));
