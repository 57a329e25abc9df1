import { defineConfig } from '@playwright/test';

import browserConfig from '../browser/playwright.config';
import type { AppOptions, ServerOptions } from '../browser/support/fixtures';
import type { ScreenOptions } from './support/define-screen';

/** QUICK=1 captures only English at width 390. */
const isQuick = Boolean(process.env.QUICK);
/** SCREEN_HEIGHT=1800 shows the whole of a screen that scrolls. */
const heightOverride = Number(process.env.SCREEN_HEIGHT);

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAPTOP = { width: 1280, height: 800 };

const viewports = isQuick ? [PHONE] : [PHONE, SMALL_PHONE, LAPTOP];
const languages = isQuick ? (['en'] as const) : (['en', 'hi'] as const);

export default defineConfig<AppOptions & ScreenOptions, ServerOptions>({
  ...browserConfig,
  testMatch: '*.screens.ts',
  use: {
    ...browserConfig.use,
    hasSampleData: true,
    deviceScaleFactor: 2,
    screenshotViewports: viewports.map(({ width, height }) => ({
      width,
      height: heightOverride || height,
    })),
  },
  projects: languages.map((language) => ({ name: language, use: { language } })),
});
