import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.zoji.rentals';
const CAMERA_REASON = 'Hub staff use the camera to scan booking codes and photograph vehicles.';
const PHOTOS_REASON = 'Hub staff choose vehicle photos from the library for the catalogue.';

/** `mobileDirectory` is this directory's path, relative to the entry project being built. */
export function createAppConfig(mobileDirectory: string): ExpoConfig {
  const imageDirectory = `${mobileDirectory}/assets/images`;

  return {
    name: 'Zoji',
    slug: 'zoji',
    description: 'Rent a motorcycle, a scooter and gear from one hub in Kashmir.',
    version: '1.0.0',
    scheme: 'zoji',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${imageDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // The query cache holds bookings, which must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: '#14212B',
      },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { output: 'single', favicon: `${imageDirectory}/favicon.png` },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-icon.png`,
          imageWidth: 180,
          backgroundColor: '#F6F5F1',
          dark: { image: `${imageDirectory}/splash-icon-dark.png`, backgroundColor: '#0A141C' },
        },
      ],
      [
        'expo-camera',
        { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_REASON,
          photosPermission: PHOTOS_REASON,
          microphonePermission: false,
        },
      ],
      // Local reminders only: before free cancellation ends, before pickup and before return.
      ['expo-notifications', { icon: `${imageDirectory}/notification-icon.png`, color: '#F2A22C' }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ],
    experiments: { typedRoutes: true, baseUrl: '/app' },
  };
}

export default createAppConfig('.');
