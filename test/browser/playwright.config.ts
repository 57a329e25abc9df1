import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './support/chromium';
import type { AppOptions, ServerOptions } from './support/fixtures';

export default defineConfig<AppOptions, ServerOptions>({
  outputDir: '../../.artifacts/browser',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  // Each worker runs its own server, and four stay within PostgreSQL's default connection limit.
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: createLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A zone far from the hub's exposes any screen that formats dates in the device's time zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: '.', testMatch: '*.test.ts' },
    {
      name: 'screens',
      testDir: '../screens',
      testMatch: '*.screens.ts',
      use: { hasSampleData: true },
    },
  ],
});
