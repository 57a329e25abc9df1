import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { buildServer } from '../../scripts/build-server';
import { findDevelopmentMarkers } from '../support/development-markers';

const OUTPUT_DIRECTORY = path.resolve('.artifacts/release-server');
/** Input paths are relative to server/. */
const PRODUCTION_INPUT_PATTERN = /^(src|\.\.\/core\/src|\.\.\/node_modules)\//;

let inputPaths: string[];
beforeAll(async () => {
  inputPaths = Object.keys((await buildServer({ outdir: OUTPUT_DIRECTORY })).inputs);
  return () => rm(OUTPUT_DIRECTORY, { recursive: true });
});

test('the server bundle is built only from server/src, core/src and packages', () => {
  expect(inputPaths).toContain('src/bookings/hold-booking.ts');
  expect(inputPaths.filter((inputPath) => !PRODUCTION_INPUT_PATTERN.test(inputPath))).toEqual([]);
});

test.each(['main.js', 'staff-command.js'])(
  '%s has no test login or development route',
  async (name) => {
    expect(findDevelopmentMarkers(await readFile(path.join(OUTPUT_DIRECTORY, name)))).toEqual([]);
  },
);
