import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { allRoutes } from './all-routes';

export function AppRouter(): ReactNode {
  return <ExpoRoot context={allRoutes} />;
}
