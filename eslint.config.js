const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

/** The directories under src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components'],
  features: ['components', 'stores', 'services', 'domain', 'theme', 'i18n'],
  components: ['stores', 'services', 'domain', 'theme', 'i18n'],
  stores: ['repositories', 'services', 'db', 'domain', 'i18n'],
  repositories: ['db', 'domain'],
  services: ['db', 'domain'],
  db: ['domain'],
  i18n: ['domain'],
  theme: [],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const DATE_FNS_BARRELS = ['date-fns', 'date-fns/locale'].map((name) => ({
  name,
  message: 'Import by subpath; the barrel adds over 1 MB of bytecode.',
}));

const HERMES_GAPS = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks this API.' }));

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['./src', './index.ts'], from: ['./dev', './tests'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-imports': ['error', { paths: DATE_FNS_BARRELS }],
      'no-restricted-properties': ['error', ...HERMES_GAPS],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: DATE_FNS_BARRELS, patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
  {
    files: ['dev/index.ts', 'tests/support/setupNative.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
