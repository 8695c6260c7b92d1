const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'providers',
  'data',
  'constants',
  'domain',
];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), ...DEVELOPMENT_DIRECTORIES],
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'features')).map((feature) => ({
  target: `features/${feature}`,
  from: 'features',
  except: [feature],
  message: 'A feature imports no other feature.',
}));

const entryPointZone = { target: 'index.ts', from: DEVELOPMENT_DIRECTORIES };

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'content/generated/', 'coverage/', 'test-results/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Reports syntax that makes React Compiler skip a component, which would lose its memoization.
      'react-hooks/todo': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, entryPointZone] },
      ],
    },
  },
]);
