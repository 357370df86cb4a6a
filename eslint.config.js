const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const OFFLINE_MESSAGE = 'The app makes no network call.';

/** A layer may import the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'views',
  'components',
  'atoms',
  'hooks',
  'contexts',
  'services',
  'core',
];

const sharedImportBans = [
  { regex: '(^|/)(dev|e2e)/', message: 'Only tests and dev/ import dev/.' },
  { regex: '^expo/fetch$', message: OFFLINE_MESSAGE },
  {
    regex: '^@dr.pogodin/react-native-fs$',
    importNames: ['downloadFile', 'uploadFiles'],
    message: OFFLINE_MESSAGE,
  },
];

function createLayerConfig(layer, layerIndex) {
  const patterns = [...sharedImportBans];
  const higherLayers = LAYERS.slice(0, layerIndex);
  if (higherLayers.length > 0) {
    patterns.push({
      // Screens need the route types; nothing else in navigation/ is imported upward.
      regex: `^(~|(\\.\\./)*\\.\\.)/(?!navigation/types$)(${higherLayers.join('|')})/`,
      message: `${layer}/ may not import a layer above it.`,
    });
  }
  if (layer === 'core') {
    patterns.push({
      regex: '^(react|expo|node:|~/(theme|i18n))',
      message: 'core/ has no UI or I/O.',
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'screenshots']),
  universeNative,
  // `npm run lint` runs Prettier itself.
  { rules: { 'prettier/prettier': 'off', 'react-hooks/exhaustive-deps': 'error' } },
  // fast-check and i18next document calls on their default export.
  { rules: { 'import/no-named-as-default-member': 'off' } },
  // This rule parses every imported library to repeat a check of tsc.
  { rules: { 'import/namespace': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/testing/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**', 'modules/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: sharedImportBans }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['globalThis', 'global', 'window'].flatMap((object) =>
          NETWORK_APIS.map((property) => ({ object, property, message: OFFLINE_MESSAGE }))
        ),
        { object: 'navigator', property: 'sendBeacon', message: OFFLINE_MESSAGE },
      ],
    },
  },
  LAYERS.map(createLayerConfig),
]);
