const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'dev/jest/**'];

function restrictImports(target, sources) {
  return { target, from: sources.map((source) => `./src/${source}`) };
}

const IMPORT_ZONES = [
  { target: ['./src', './functions', './App.js', './index.js'], from: './dev' },
  { target: './src/engine', from: './src', except: ['./engine'] },
  { target: './src', from: './functions/src' },
  { target: './functions', from: './src' },
  restrictImports('./src/components', ['store', 'hooks', 'services', 'screens', 'navigation']),
  restrictImports('./src/services', ['store', 'hooks', 'components', 'screens', 'navigation']),
  restrictImports('./src/store', ['hooks', 'components', 'screens', 'navigation']),
  restrictImports('./src/utils', ['store', 'hooks', 'components', 'screens', 'navigation']),
  restrictImports('./src/hooks', ['screens']),
];

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      // Parsing every package that is imported as a namespace is slow.
      'import/namespace': 'off',
      'import/no-unresolved': ['error', { ignore: ['^firebase-(admin|functions)/'] }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['*.config.js', '.ci/**', 'bench/**', 'dev/**', 'e2e/**', 'functions/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
