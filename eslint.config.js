const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports run down this list only.
const LAYERS = ['screens', 'components', 'hooks', 'services', 'checklists', 'utils'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...LAYERS.slice(index), 'assets'].map((folder) => `./${folder}`),
}));

// Each outside thing is reached through its service.
const DEVICE = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-av',
  'expo-haptics',
  'expo-location',
  'expo-notifications',
  'expo-task-manager',
];
const REACT = [
  'react',
  'react-dom',
  '@react-navigation/*',
  '@shopify/*',
  '@expo/vector-icons',
  'react-native-*',
  '!react-native-uuid',
];
// All that a shared part may import from outside its own folder: nothing here reads the store.
const FREE_OF_THE_STORE =
  'utils/|checklists/|services/touches$|hooks/use(Announcement|IsCovered|Reorder|ScrollArea|ShortScreen|Theme|Timer|UnsavedText)$';

const banning = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const throughAService = { group: DEVICE, message: 'Use its service.' };
const noReact = { group: REACT, message: 'This layer has no React.' };

const NOW_IS_AN_ARGUMENT = 'A rule is a pure function of (state, input, now).';

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'ios', 'android'] },
  expo,
  // A `.web.js` twin needs fewer exports, so names are checked against the phone's file.
  { settings: { 'import/resolver': { node: { extensions: ['.js', '.mjs', '.json'] } } } },
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  banning(['src/**'], [throughAService]),
  banning(
    ['src/components/*.js'],
    [
      throughAService,
      {
        regex: `^\\.\\./(?!${FREE_OF_THE_STORE})|^\\./\\w+/`,
        message: 'A shared part draws what it is given.',
      },
    ],
    ['src/components/Page.js'],
  ),
  banning(['src/services/**'], [noReact]),
  banning(
    ['src/utils/**'],
    [throughAService, noReact, { group: ['react-native'], message: noReact.message }],
  ),
  banning(['src/checklists/**'], [{ regex: '^(?!\\.|date-fns/)', message: NOW_IS_AN_ARGUMENT }]),
  {
    files: ['src/checklists/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'performance',
        'setTimeout',
        'setInterval',
        'fetch',
        'require',
        'window',
        'localStorage',
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Date"][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'ImportExpression',
        ].map((selector) => ({ selector, message: NOW_IS_AN_ARGUMENT })),
      ],
    },
  },
  {
    files: ['*.js', '*.mjs', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**/*.js'], languageOptions: { globals: globals.jest } },
]);
