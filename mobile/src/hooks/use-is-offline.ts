import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** True once the server is known to be unreachable. An unknown network state is not offline. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => !onlineManager.isOnline());
}
