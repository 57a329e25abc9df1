import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

/** Each list is ordered from the lowest layer up. A layer may not import a later one. */
const WORKSPACE_LAYERS = [['core'], ['server', 'mobile'], ['dev'], ['test', 'bench']];
const SERVER_LAYERS = [
  ['db'],
  ['http'],
  ['auth', 'settings', 'photos'],
  ['payments', 'availability'],
  ['receipts'],
  ['bookings'],
  ['counter', 'account', 'support', 'catalogue', 'changes', 'reports', 'timeline'],
].map((layer) => layer.map((feature) => `server/src/${feature}`));

function buildLayerZones(layers) {
  return layers
    .slice(0, -1)
    .map((layer, index) => ({ target: layer, from: layers.slice(index + 1).flat() }));
}

const TEST_FILES = ['test/**', '**/*.test.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.artifacts', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...buildLayerZones(WORKSPACE_LAYERS),
            ...buildLayerZones(SERVER_LAYERS),
            { target: 'mobile', from: 'server' },
            { target: 'server', from: 'mobile' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'mobile/tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/src/**', 'dev/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.config.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
