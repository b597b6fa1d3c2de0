import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '@/services/permission';
import { useServices } from '@/stores/AppProvider';

export type CameraStatus = PermissionStatus | 'asking' | 'unavailable';

interface CameraAccess {
  status: CameraStatus;
  requestAccess(): void;
  markUnavailable(): void;
}

/** Asks for camera permission on mount, and reads it again after a visit to system settings. */
export function useCameraAccess(): CameraAccess {
  const { barcodeCamera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('asking');
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  // With a permission that is already granted or blocked, the request resolves without a prompt.
  const requestAccess = useCallback(() => {
    barcodeCamera.requestPermission().then(setStatus, markUnavailable);
  }, [barcodeCamera, markUnavailable]);

  useEffect(() => {
    requestAccess();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') barcodeCamera.getPermission().then(setStatus, markUnavailable);
    });
    return () => subscription.remove();
  }, [barcodeCamera, requestAccess, markUnavailable]);

  return { status, requestAccess, markUnavailable };
}
