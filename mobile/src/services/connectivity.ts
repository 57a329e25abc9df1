import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { API_URL } from '@/config/env';

function applyNetworkState({ type, isInternetReachable }: NetInfoState): void {
  // iOS reports a network that it has not identified yet as disconnected.
  if (Platform.OS === 'ios' && type === NetInfoStateType.unknown) return;
  // While reachability is unknown the previous state stands, and the app starts as online.
  if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
}

/**
 * Feeds react-query's `onlineManager`, the app's single record of connectivity. "Online" means
 * that the Zoji server answers. Returns the function that stops watching.
 */
export function watchConnectivity(): () => void {
  NetInfo.configure({
    // The defaults probe a Google host and expect status 204.
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(applyNetworkState);
}

/** A response proves connectivity sooner than the next probe would. */
export function markServerReachable(): void {
  onlineManager.setOnline(true);
}

/** Probes now instead of in up to a minute. While offline, NetInfo already probes every 5 s. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}
