import { PermissionStatus } from 'expo-camera';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useCameraAccess } from '@/hooks/scan/useCameraAccess';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useColors } from '@/hooks/useTheme';
import { OFFLINE_DESCRIPTION } from '@/services/describeError';
import { loadLinkedBarcodeCount } from '@/services/identification/linkedBarcodes';
import { openAppSettings } from '@/services/openLink';
import { clearUnknownBarcode } from '@/stores/scanStore';

import { NoCameraView } from './NoCameraView';
import { ScanCamera } from './ScanCamera';

export function ScanScreen() {
  const colors = useColors();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { status, requestAccess } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { data: linkedCount } = useDatabaseQuery(['linkedBarcodeCount'], loadLinkedBarcodeCount);
  const openSettings = useAction(openAppSettings);
  useFocusEffect(useCallback(() => () => clearUnknownBarcode(), []));

  const canScanOffline = status === PermissionStatus.GRANTED && !!linkedCount;
  if (!isOnline && !canScanOffline) return <OfflineView />;
  if (status === PermissionStatus.UNDETERMINED) {
    return <NoCameraView reason="notAsked" onAction={requestAccess} />;
  }
  if (status === PermissionStatus.DENIED) {
    return <NoCameraView reason="denied" onAction={openSettings.run} />;
  }
  if (hasCameraFailed) {
    return <NoCameraView reason="failed" onAction={() => setHasCameraFailed(false)} />;
  }
  if (!status || !isFocused) return <View style={{ flex: 1, backgroundColor: colors.camera }} />;
  return <ScanCamera isOnline={isOnline} onMountError={() => setHasCameraFailed(true)} />;
}

function OfflineView() {
  return (
    <TabScreen title="Scan">
      <StateView
        icon="cloud-offline-outline"
        tone="warning"
        title={OFFLINE_DESCRIPTION.title}
        message="New labels are looked up online. Your Cabinet and reminders still work."
      >
        <Button label="Open Cabinet" onPress={() => router.navigate('/cabinet')} />
        <Button
          label="Add a medicine by hand"
          variant="outline"
          onPress={() => router.push('/items/new')}
        />
      </StateView>
    </TabScreen>
  );
}
