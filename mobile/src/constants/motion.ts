import { Platform } from 'react-native';

/** Browsers have no native animation driver. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

export const TRANSITION_DURATION_MS = 240;

export const DOUBLE_TAP_INTERVAL_MS = 350;
