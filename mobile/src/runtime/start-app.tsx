// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders, type AppOptions } from './app-providers';
import { AppRouter } from './routes/app-router';

export function startApp(options: AppOptions): void {
  // RootNavigator hides the splash screen once preferences, fonts and the session are loaded.
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <AppProviders {...options}>
        <AppRouter />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
