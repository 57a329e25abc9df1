const path = require('node:path');

const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const ROOT_DIRECTORY = path.dirname(require.resolve('../../package.json'));
const BABEL_CONFIG = require.resolve('../../mobile/babel.config.js');
// Metro implements import() itself, so the app's Babel preset leaves it untransformed.
const BABEL_PLUGINS = ['@babel/plugin-transform-dynamic-import'];
const SOURCE_PATTERN = '\\.[jt]sx?$';
const PRECOMPILED_PATTERN = '/node_modules/.*/lib/commonjs/.*\\.js$';

function createProject({ watchPlugins, ...preset }) {
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/test/native'],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [transformer, { caller, configFile: BABEL_CONFIG, plugins: BABEL_PLUGINS }],
    },
    transformIgnorePatterns: [
      // uuid ships only ES modules, so it joins the packages that the preset transforms.
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('|expo|', '|expo|uuid|')),
      PRECOMPILED_PATTERN,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      '^@assets/(.*)$': '<rootDir>/mobile/assets/$1',
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/native/support/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/test-hooks.ts'],
  };
}

module.exports = {
  rootDir: ROOT_DIRECTORY,
  globalSetup: '<rootDir>/test/native/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/native/support/global-teardown.ts',
  // The first test of a run transforms the whole app.
  testTimeout: 180_000,
  maxWorkers: 2,
  // Each test file leaves its copy of React Native in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [iosPreset, androidPreset].map(createProject),
};
