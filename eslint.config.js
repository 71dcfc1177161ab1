const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Top to bottom: a floor may import only from itself and the floors beneath it.
const FLOORS = ['app', 'components', 'lib/hooks', 'lib/actions', 'lib/storage', 'lib/platform', 'lib/domain'];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const layering = FLOORS.slice(1).map((floor, index) => ({
  target: `./${floor}`,
  from: FLOORS.slice(0, index + 1).map((above) => `./${above}`),
  message: 'Imports point down the floors only: see docs/architecture.md.',
}));

const absentFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'formatToParts' },
].map((ban) => ({ ...ban, message: 'Hermes lacks this, and tests in Node would not notice.' }));

const barrels = ['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
  (name) => ({ name, message: 'Import by path: the barrel puts everything in the bundle.' }),
);

const bannedImports = [
  ...barrels,
  {
    name: 'd3-array',
    importNames: ['median', 'medianIndex', 'quantile', 'quantileIndex'],
    message: 'These give undefined on Hermes: use lib/domain/quantile.ts.',
  },
];

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'dist-native', 'android', 'ios', '.expo', 'test-results', 'uniwind-types.d.ts'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { '@typescript-eslint/no-redeclare': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: FLOORS.map((floor) => `${floor}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layering,
            { target: ['./app', './components'], from: ['./lib/storage', './lib/actions'] },
            { target: FLOORS.map((floor) => `./${floor}`), from: ['./tests', './e2e', './scripts'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: bannedImports }],
      'no-restricted-properties': ['error', ...absentFromHermes],
      'no-restricted-globals': ['error', 'crypto', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      // Anything logged could hold health data.
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**/*.tsx', 'components/**/*.tsx'],
    ignores: ['components/ui/{Icon,Pressable,Text}.tsx', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...bannedImports,
            {
              name: 'react-native',
              importNames: ['Text', 'Pressable', 'Alert'],
              message: 'Use the one in components/ui.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: bannedImports,
          patterns: [{ regex: '^(react|expo|@expo|@react-native|node:)', message: 'The domain stays pure.' }],
        },
      ],
    },
  },
  { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['tests/native/**'], languageOptions: { globals: { jest: 'readonly' } } },
]);
