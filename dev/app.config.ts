// Expo transpiles this file only; tsx lets it import another TypeScript module.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../mobile/app.config';

// A separate id and scheme let a development build sit beside the store build on one phone.
const APPLICATION_ID = 'app.zoji.rentals.dev';
const releaseConfig = createAppConfig('../mobile');

export default {
  ...releaseConfig,
  slug: 'zoji-dev',
  scheme: 'zoji-dev',
  ios: { ...releaseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...releaseConfig.android, package: APPLICATION_ID },
  // Route types are generated from the project's own route directory, and this project has none.
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;
