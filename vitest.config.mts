import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/src/**/*.test.ts', 'test/{api,unit}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone far from the hub's exposes any rule that depends on the process time zone.
    env: { TZ: 'America/Los_Angeles' },
  },
});
