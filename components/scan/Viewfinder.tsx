import { View } from 'react-native';

import { radius } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import type { ScanMode } from '@/stores/scanStore';

const CORNER_LENGTH = 44;
const CORNER_THICKNESS = 4;

/** Four corner brackets that take the space that is left, up to the shape of a barcode or label. */
export function Viewfinder({ mode }: { mode: ScanMode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, styles[mode]]}>
      {[styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map(
        (corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ),
      )}
      {mode === 'barcode' && <View style={styles.line} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, width: '86%', minHeight: 2 * CORNER_LENGTH + 8, justifyContent: 'center' },
  barcode: { maxHeight: 180 },
  label: { maxHeight: 420 },
  corner: {
    position: 'absolute',
    width: CORNER_LENGTH,
    height: CORNER_LENGTH,
    borderColor: colors.onHeader,
  },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderTopLeftRadius: radius.header,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_THICKNESS,
    borderRightWidth: CORNER_THICKNESS,
    borderTopRightRadius: radius.header,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderBottomLeftRadius: radius.header,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_THICKNESS,
    borderRightWidth: CORNER_THICKNESS,
    borderBottomRightRadius: radius.header,
  },
  line: {
    height: 3,
    marginHorizontal: '8%',
    borderRadius: radius.pill,
    backgroundColor: colors.headerSuccess,
  },
}));
