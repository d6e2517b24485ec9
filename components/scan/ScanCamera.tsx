import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { pageColumn, spacing } from '@/constants/layout';
import { BARCODE_TYPES } from '@/domain/barcodes/parseBarcode';
import { useBarcodeScanner } from '@/hooks/scan/useBarcodeScanner';
import { useTakePhoto } from '@/hooks/scan/usePhotoCapture';
import { createThemedStyles } from '@/hooks/useTheme';
import { useScanStore } from '@/stores/scanStore';

import { NameFieldButton, ShutterButton } from './CameraControls';
import { CameraHint, type HintName } from './CameraHint';
import { CameraTopBar } from './CameraTopBar';
import { Viewfinder } from './Viewfinder';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_TYPES] };
/** An iPhone's main lens cannot focus closer than about 20 cm, so a slight zoom fills the frame. */
const ZOOM = Platform.OS === 'ios' ? 0.12 : 0;

interface ScanCameraProps {
  isOnline: boolean;
  onMountError(): void;
}

/** Mounted only while the Scan tab is focused, so that leaving stops the camera and the torch. */
export function ScanCamera({ isOnline, onMountError }: ScanCameraProps) {
  const styles = useStyles();
  const { mode, unknownBarcode } = useScanStore();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { problem, handleBarcode } = useBarcodeScanner();
  const takePhoto = useTakePhoto();

  function getHintName(): HintName {
    if (mode === 'barcode' && problem) return problem;
    if (!isOnline) return 'offline';
    return unknownBarcode ? 'unknownBarcode' : mode;
  }

  return (
    <View style={styles.screen}>
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        zoom={ZOOM}
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={mode === 'barcode' ? handleBarcode : undefined}
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={onMountError}
      />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <CameraTopBar
        mode={mode}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
      <View style={styles.overlay}>
        <View style={styles.target}>
          <Viewfinder mode={mode} />
          <CameraHint name={getHintName()} />
        </View>
        {mode === 'label' && (
          <ShutterButton
            isReady={isCameraReady}
            isBusy={takePhoto.isRunning}
            onPress={() => takePhoto.run(cameraRef.current)}
          />
        )}
        <NameFieldButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.camera },
  // Keeps the white brackets visible over a white package.
  scrim: { opacity: 0.3, backgroundColor: colors.camera },
  overlay: {
    ...pageColumn,
    flex: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.lg,
  },
  target: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.md,
  },
}));
