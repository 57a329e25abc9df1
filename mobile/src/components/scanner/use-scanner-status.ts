import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';

import { prepareDecoder } from './prepare-decoder';

export type ScannerStatus = 'starting' | 'ready' | 'unavailable';

/** Asks for the camera and loads the decoder, once for each visit to the screen. */
export function useScannerStatus(): { status: ScannerStatus; markUnavailable: () => void } {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState<ScannerStatus>('starting');
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    async function startScanner(): Promise<ScannerStatus> {
      const { granted } = await requestPermission();
      if (!granted) return 'unavailable';
      await prepareDecoder();
      return 'ready';
    }
    startScanner().then(setStatus, markUnavailable);
  }, [requestPermission, markUnavailable]);

  return { status, markUnavailable };
}
