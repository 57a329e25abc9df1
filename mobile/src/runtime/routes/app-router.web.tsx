// A browser gets two bundles: the screens from Browse to Quote, then all others. Expo Router's
// `asyncRoutes` is slower here: it loads everything that any two routes share before the first paint.
import { ExpoRoot } from 'expo-router';
import { lazy, useEffect, type ComponentType, type ReactNode } from 'react';

import { useVehicles } from '@/api-client/vehicles';

import { DEFERRED_ROUTE_FILES } from './deferred-route-files';

interface RouteModule {
  default: ComponentType;
}

const PRELOAD_DELAY_MS = 500;

const launchRoutes = require.context(
  '../../app',
  true,
  /(\/_layout|^\.\/(\+not-found|\(tabs\)\/index|vehicle\/\[id\]|booking\/(gear|quote)))\.tsx$/,
);
let deferredRoutes: typeof launchRoutes | undefined;

async function loadDeferredRoutes(): Promise<typeof launchRoutes> {
  deferredRoutes = (await import('./all-routes')).allRoutes;
  return deferredRoutes;
}

function getRouteModule(file: string): RouteModule {
  if (!DEFERRED_ROUTE_FILES.includes(file)) return launchRoutes<RouteModule>(file);
  // A lazy component suspends even when its code has arrived, and React then waits 300 ms.
  if (deferredRoutes) return deferredRoutes<RouteModule>(file);
  return { default: lazy(async () => (await loadDeferredRoutes())<RouteModule>(file)) };
}

const routeContext = Object.assign(getRouteModule, launchRoutes, {
  keys: () => [...launchRoutes.keys(), ...DEFERRED_ROUTE_FILES],
});

/** Waits for the catalogue, so as not to compete with it. A failed load is retried on use. */
function RoutePreloader(): null {
  const { isPending } = useVehicles();

  useEffect(() => {
    if (isPending) return;
    const timer = setTimeout(
      () => void loadDeferredRoutes().catch(() => undefined),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isPending]);

  return null;
}

export function AppRouter(): ReactNode {
  return (
    <>
      <ExpoRoot context={routeContext} />
      <RoutePreloader />
    </>
  );
}
