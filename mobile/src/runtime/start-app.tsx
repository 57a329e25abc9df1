// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders, type AppOptions } from './app-providers';

// The Babel preset inlines the import mode that `asyncRoutes` in app.config.ts selects.
const routes = require.context(
  '../app',
  true,
  /\.tsx$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'sync' | 'lazy',
);

export function startApp(options: AppOptions): void {
  // RootNavigator hides the splash screen once preferences, fonts and the session are loaded.
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <AppProviders {...options}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
