import { defineConfig } from '@playwright/test';

import browserConfig from '../browser/playwright.config';

export default defineConfig({
  ...browserConfig,
  outputDir: '../../.artifacts/release',
  // Each file runs a build that uses every core.
  workers: 1,
  projects: [{ name: 'release', testDir: '.', testMatch: '*.test.ts' }],
});
