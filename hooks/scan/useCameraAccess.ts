import { type PermissionResponse, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { Platform } from 'react-native';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';

interface CameraAccess {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  requestAccess(): void;
}

/** Android reports an expired "Only this time" grant as denied, although it can prompt again. */
function getEffectiveStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  const canPromptAgain =
    Platform.OS === 'android' && status === PermissionStatus.DENIED && canAskAgain;
  return canPromptAgain ? PermissionStatus.UNDETERMINED : status;
}

/** Reads the permission again on foreground, since the user may come back from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  useForegroundEffect(getPermission);
  return {
    status: permission && getEffectiveStatus(permission),
    requestAccess: () => void requestPermission(),
  };
}
