const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, highest first. Each imports only from those after it. */
const LAYERS = [
  'native',
  'app',
  'components',
  'hooks',
  'contexts',
  'services',
  'store',
  'api',
  'kit',
  'db',
  'security',
  'domain',
  'constants',
  'utils',
  'platform',
];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));
const releaseZone = {
  target: ['./index.ts', './src', './modules', './server'],
  from: ['./dev', './test', './e2e'],
};

module.exports = defineConfig([
  { ignores: ['**/build/', 'android/', 'ios/', '**/.expo/', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker reports these, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator'],
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
    },
  },
  prettierConfig,
]);
