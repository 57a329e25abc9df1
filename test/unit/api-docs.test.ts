import { readFileSync } from 'node:fs';

import { routes } from '@zoji/core/contract';
import { expect, test } from 'vitest';

import { createOpenApiDocument } from '../../server/scripts/openapi-document';

test('docs/openapi.json is what "npm run build:openapi" writes', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(createOpenApiDocument());
});

test('docs/api.md lists every route', () => {
  const page = readFileSync('docs/api.md', 'utf8');
  expect(Object.keys(routes).filter((key) => !page.includes(`| \`${key}\``))).toEqual([]);
});
