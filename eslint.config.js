const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports run down this list only.
const LAYERS = ['screens', 'components', 'hooks', 'services', 'checklists', 'utils'];

const zones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...LAYERS.slice(index), 'assets'].map((folder) => `./${folder}`),
}));

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'ios', 'android'] },
  expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
  // A `.web.js` twin needs fewer exports, so names are checked against the phone's file.
  { settings: { 'import/resolver': { node: { extensions: ['.js', '.mjs', '.json'] } } } },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['src/services/**'], rules: { 'no-restricted-imports': ['error', 'react'] } },
  {
    files: ['src/checklists/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['*.js', '*.mjs', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**/*.js'], languageOptions: { globals: globals.jest } },
]);
