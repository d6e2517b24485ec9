import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import type { BarcodeProblem } from '@/domain/barcodes/parseBarcode';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';
import type { ScanMode } from '@/stores/scanStore';

export type HintName = ScanMode | BarcodeProblem | 'offline' | 'unknownBarcode';

const HINTS: Record<HintName, { title: string; message: string; isWarning?: boolean }> = {
  barcode: {
    title: 'Aim at the barcode',
    message: 'Hold it about 8 inches away.\nIt scans by itself.',
  },
  label: { title: 'Aim at the label', message: 'Show the name and strength' },
  unknownBarcode: {
    title: 'Aim at the same package',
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
    title: 'Not a product barcode',
    message: 'It may be the pharmacy’s own. Use Label, or type the name.',
    isWarning: true,
  },
};

export function CameraHint({ name }: { name: HintName }) {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompact();
  const { title, message, isWarning } = HINTS[name];
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.hint}>
      <Text
        variant="bodyStrong"
        color={isWarning ? colors.headerWarning : colors.onHeader}
        maxFontSizeMultiplier={1.2}
        isCentered
      >
        {title}
      </Text>
      {(isWarning || !isCompact) && (
        <Text variant="small" color={colors.onHeader} maxFontSizeMultiplier={1.2} isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.camera,
  },
}));
