const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer imports only from itself and from the layers after it.
const LAYERS = [['app'], ['components'], ['hooks'], ['services', 'stores'], ['domain', 'utils']].map(
  (layer) => layer.map((directory) => `./src/${directory}`),
);
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '.expo', 'test-results', 'src/types/api.ts', 'expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./test', './e2e'] }] },
      ],
    },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
