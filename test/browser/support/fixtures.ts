import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, test as baseTest, type Page } from '@playwright/test';

import { createTranslator, type Language, type Translate } from '../../../mobile/src/locales';
import { createTestDatabase } from '../../support/database';
import { startDevServer, type DevServer } from '../../support/dev-server';
import { createHub, type Account, type Hub } from '../../support/hub';
import { createSampleDatabase } from '../../support/sample-database';
import { createNetworkControls, type NetworkControls } from './network';
import { createPageGuard, type PageGuard } from './page-guard';

export { expect };

const WEB_ROOT = path.resolve('.artifacts/dev-web');

export interface AppOptions {
  /** The device's language, which the app follows. Set it with `test.use({ language: 'hi' })`. */
  language: Language;
}

export interface ServerOptions {
  /** Starts from the sample fleet and bookings. Set it with `test.use({ hasSampleData: true })`. */
  hasSampleData: boolean;
}

export interface AppFixtures {
  hub: Hub;
  /** Loads an app route such as `/bookings`. With `session`: on a fresh, signed-in device. */
  openApp: (route?: string, options?: { session?: Account }) => Promise<void>;
  network: NetworkControls;
  guard: PageGuard;
  /** The app's own translations in `language`. */
  t: Translate;
}

/** Applies to the next page load only, so a sign-out survives a later reload. */
async function replaceStorageWithSession(page: Page, { token, user }: Account) {
  await page.addInitScript(
    ({ session, marker }) => {
      if (window !== window.top || sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'applied');
      localStorage.clear();
      localStorage.setItem('zoji.session', JSON.stringify(session));
    },
    { session: { token, user }, marker: crypto.randomUUID() },
  );
}

export const test = baseTest.extend<
  AppOptions & AppFixtures,
  ServerOptions & { server: DevServer }
>({
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(`${language}-IN`),
  t: ({ language }, use) => use(createTranslator(language)),

  hasSampleData: [false, { option: true, scope: 'worker' }],
  server: [
    async ({ hasSampleData }, use) => {
      if (!existsSync(path.join(WEB_ROOT, 'index.html'))) {
        throw new Error(`No web export in ${WEB_ROOT}. Run "npm run export:dev" first.`);
      }
      const database = await (hasSampleData ? createSampleDatabase() : createTestDatabase());
      const server = await startDevServer(database.url, { WEB_ROOT, SAMPLE_DATA: 'off' });
      await use(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),

  hub: async ({ server }, use) => {
    const hub = createHub(server);
    await hub.setClock(null);
    await use(hub);
  },

  guard: [
    async ({ context, hub }, use) => {
      const guard = createPageGuard(context, hub.url);
      await use(guard);
      expect(guard.listViolations()).toEqual([]);
    },
    { auto: true },
  ],
  network: ({ context, guard }, use) => use(createNetworkControls(context, guard)),

  openApp: ({ page }, use) =>
    use(async (route = '/', { session } = {}) => {
      if (session) await replaceStorageWithSession(page, session);
      await page.goto(`/app${route}`);
    }),
});
