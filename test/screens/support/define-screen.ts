import { AxeBuilder } from '@axe-core/playwright';
import type { Page, ViewportSize } from '@playwright/test';

import { withClient } from '../../../dev/server/prepare-database';
import { expect, test as browserTest, type AppFixtures } from '../../browser/support/fixtures';

export { expect };

const OUTPUT_DIRECTORY = '.artifacts/screens';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const OVERFLOW_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Covers React Native's layout events and the app's short transitions, which signal no end. */
const SETTLE_DELAY_MS = 300;

export interface ScreenOptions {
  /** Viewports to capture. With none, the screen is checked for accessibility and overflow. */
  screenshotViewports: ViewportSize[];
}

export type ScreenFixtures = AppFixtures & { page: Page };

export const test = browserTest.extend<ScreenOptions, { sampleCatalogueIds: string[] }>({
  screenshotViewports: [[], { option: true }],
  contextOptions: { reducedMotion: 'reduce' },

  sampleCatalogueIds: [
    async ({ server }, use) => {
      const { rows } = await withClient(server.databaseUrl, (client) =>
        client.query<{ id: string }>('SELECT id FROM vehicle UNION SELECT id FROM gear_item'),
      );
      await use(rows.map(({ id }) => id));
    },
    { scope: 'worker' },
  ],
  // A worker's scenes share one database, so the records that earlier scenes created are retired.
  hub: async ({ hub, server, sampleCatalogueIds }, use) => {
    await withClient(server.databaseUrl, async (client) => {
      for (const table of ['vehicle', 'gear_item']) {
        await client.query(`UPDATE ${table} SET active = false WHERE id <> ALL($1)`, [
          sampleCatalogueIds,
        ]);
      }
    });
    await use(hub);
  },
});

async function waitUntilSettled(page: Page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Lists text and controls that cross a side of the viewport outside a horizontal scroller. */
function listOverflowingElements(page: Page) {
  return page.evaluate(() => {
    const isInScroller = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInScroller(element.parentElement));
    // React Native clips its root view, so the document's own scroll width never reveals overflow.
    return [...document.querySelectorAll('[dir="auto"], [role="button"], input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isOutside = left < -1 || right > window.innerWidth + 1;
        const isHidden = element.closest('[aria-hidden="true"]') !== null;
        return isOutside && !isHidden && !isInScroller(element.parentElement);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}

async function checkScreen(page: Page) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    expect.soft(await listAccessibilityViolations(page), `axe in ${colorScheme}`).toEqual([]);
  }
  for (const viewport of OVERFLOW_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitUntilSettled(page);
    expect.soft(await listOverflowingElements(page), `overflow at ${viewport.width}`).toEqual([]);
  }
}

async function captureScreen(page: Page, filePrefix: string, viewports: ViewportSize[]) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      const path = `${OUTPUT_DIRECTORY}/${filePrefix}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
}

/**
 * Adds a screen state to the catalogue. `reachState` runs once per language, so it finds elements
 * by test id or through `t`, and it ends by waiting for something that only this state shows.
 */
export function defineScreen(
  name: string,
  reachState: (fixtures: ScreenFixtures) => Promise<void>,
) {
  test(name, async ({ page, hub, openApp, network, guard, t, language, screenshotViewports }) => {
    await reachState({ page, hub, openApp, network, guard, t });
    if (screenshotViewports.length === 0) await checkScreen(page);
    else await captureScreen(page, `${name}.${language}`, screenshotViewports);
  });
}
