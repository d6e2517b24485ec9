import { type PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  requestAccess(): void;
}

/** Reads the permission again on foreground, since the user may come back from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  return { status: permission?.status ?? null, requestAccess: () => void requestPermission() };
}
