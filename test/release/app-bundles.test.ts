import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { findDevelopmentMarkers } from '../support/development-markers';
import { BUILD_TIMEOUT_MS, runExpo } from './support/commands';

const OUTPUT_DIRECTORY = path.resolve('.artifacts/release-export');
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
/** hermes-compiler has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readBundleFiles(platform: string, namePattern: RegExp) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(directory, name)));
}

// The export runs in this repository, where dev/ and test/ exist and could be imported.
test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  const bytecodeOption = HAS_HERMES_COMPILER ? '' : '--no-bytecode';
  await runExpo(`export --source-maps ${bytecodeOption} --output-dir "${OUTPUT_DIRECTORY}"`);
});

for (const platform of ['web', 'android', 'ios']) {
  test(`the ${platform} bundle has no module from dev/, test/, bench/ or server/`, () => {
    const sources = readBundleFiles(platform, /\.map$/).flatMap(
      (sourceMap): string[] => JSON.parse(sourceMap.toString()).sources,
    );
    expect(sources).toEqual(expect.arrayContaining(['/mobile/index.ts', '/core/src/pricing.ts']));
    expect(sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source))).toEqual([]);
  });

  test(`the ${platform} bundle has no test login or development route`, () => {
    const content = Buffer.concat(readBundleFiles(platform, /\.(js|hbc)$/));
    expect(content.includes('/auth/otp')).toBe(true);
    expect(findDevelopmentMarkers(content)).toEqual([]);
  });
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle compiles to Hermes bytecode`, () => {
    test.skip(!HAS_HERMES_COMPILER, 'hermes-compiler has no binary for this machine.');
    const [bytecode] = readBundleFiles(platform, /\.hbc$/);
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });
}
