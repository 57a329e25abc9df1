import type { BrowserContext } from '@playwright/test';

import type { PageGuard } from './page-guard';

function isApiUrl(url: URL) {
  return !url.pathname.startsWith('/app');
}

export function createNetworkControls(context: BrowserContext, guard: PageGuard) {
  const allowOfflineErrors = () => guard.allowConsoleError(/net::ERR_INTERNET_DISCONNECTED/);
  return {
    /** Fails API requests while the app's own files load. With a reload: a phone's offline start. */
    async disconnectApi() {
      allowOfflineErrors();
      await context.route(isApiUrl, (route) => route.abort('internetdisconnected'));
    },
    /** Takes the whole browser offline. The open app notices at once, but cannot be reloaded. */
    async goOffline() {
      allowOfflineErrors();
      await context.setOffline(true);
    },
    /** Undoes every other control. */
    async goOnline() {
      await context.unrouteAll();
      await context.setOffline(false);
    },
    /** Leaves API requests whose path matches unanswered, which keeps a screen loading. */
    async stallApi(pathPattern: RegExp) {
      await context.route(
        (url) => isApiUrl(url) && pathPattern.test(url.pathname),
        () => undefined,
      );
    },
    /** Holds the next matching API request until `action` ends, so it is the first to see the effect. */
    async runBeforeRequest(pathPattern: RegExp, action: () => Promise<unknown>) {
      await context.route(
        (url) => isApiUrl(url) && pathPattern.test(url.pathname),
        (route) => action().then(() => route.fallback()),
        { times: 1 },
      );
    },
    /** Answers 503 to API requests whose path matches, which puts a screen in its error state. */
    async failApi(pathPattern: RegExp) {
      guard.allowHttpStatus(503);
      const json = { code: 'unavailable', message: 'Forced by a test' };
      await context.route(
        (url) => isApiUrl(url) && pathPattern.test(url.pathname),
        (route) => route.fulfill({ status: 503, json }),
      );
    },
  };
}

export type NetworkControls = ReturnType<typeof createNetworkControls>;
