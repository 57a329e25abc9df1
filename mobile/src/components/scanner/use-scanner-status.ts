import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';

import { prepareDecoder } from './prepare-decoder';

export type ScannerStatus = 'starting' | 'ready' | 'unavailable';

async function startScanner({ granted }: PermissionResponse): Promise<ScannerStatus> {
  if (!granted) return 'unavailable';
  await prepareDecoder();
  return 'ready';
}

/** Asks for the camera and loads the decoder, once for each visit to the screen. */
export function useScannerStatus(): { status: ScannerStatus; markUnavailable: () => void } {
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState<ScannerStatus>('starting');
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    requestPermission().then(startScanner).then(setStatus, markUnavailable);
  }, [requestPermission, markUnavailable]);

  // The permission may have been granted in the system settings while the app was in the background.
  useEffect(() => {
    if (status !== 'unavailable') return;
    return focusManager.subscribe((isFocused) => {
      if (isFocused) getPermission().then(startScanner).then(setStatus, markUnavailable);
    });
  }, [status, getPermission, markUnavailable]);

  return { status, markUnavailable };
}
