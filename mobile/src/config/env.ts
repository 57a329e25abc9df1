import { Platform } from 'react-native';

function resolveApiUrl(): string {
  // Metro inlines this value and caches the result, so an export with a new value needs `--clear`.
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error(
    'EXPO_PUBLIC_API_URL is not set. Set it to the URL of the Zoji server and build the app again.',
  );
}

/** Base URL of the Zoji server, without a trailing slash. */
export const API_URL = resolveApiUrl();
