import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { DEFERRED_ROUTE_FILES } from '../../mobile/src/runtime/routes/deferred-route-files';

const LAUNCH_ROUTE_FILES = [
  './(tabs)/index.tsx',
  './+not-found.tsx',
  './booking/gear.tsx',
  './booking/quote.tsx',
  './vehicle/[id].tsx',
];

test('every screen outside the first web bundle is listed as deferred', () => {
  const screenFiles = readdirSync('mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `./${fileName}`);

  expect([...LAUNCH_ROUTE_FILES, ...DEFERRED_ROUTE_FILES].sort()).toEqual(screenFiles.sort());
});
