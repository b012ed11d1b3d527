const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const noIteratorHelpers = require('./scripts/no-iterator-helpers.cjs');

const SOURCE = ['index.ts', 'src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

/** Each may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'layouts',
  'components',
  'hooks',
  'actions',
  'queries',
  'stores',
  'services',
  'lib',
  'types',
];

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_CALLS =
  'sendBeacon|openURL|download(File)?Async|createDownloadTask|createUploadTask|upload(Async)?|' +
  'get(Expo|Device)PushTokenAsync|addPushTokenListener|(un)?subscribe(To|From)TopicAsync|' +
  'setAutoServerRegistrationEnabledAsync';
const NO_NETWORK = {
  selector: `Identifier[name=/^(${NETWORK_GLOBALS.join('|')}|${NETWORK_CALLS})$/]`,
  message: 'The app makes no network calls.',
};

const LOCAL_TIME = 'Hermes keeps a stale zone in Date. Use lib/time.';
const NO_LOCAL_TIME = [
  'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)?String|to(Date|Time)String)$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
  'ImportDeclaration[source.value=/^date-fns/]',
].map((selector) => ({ selector, message: LOCAL_TIME }));

// Node and the browser have these, so no test would notice.
const NOT_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat)$/]',
  // valibot counts graphemes and words with Intl.Segmenter.
  'MemberExpression[object.name="v"][property.name=/^(graphemes|words|(min|max|not)(Graphemes|Words))$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this, so it would throw on a phone.' }));

const NO_DROPPED_CAUSE = {
  selector: 'CatchClause[param=null]',
  message: 'Keep the cause: report the error, or pass it on.',
};
const NEVER = [NO_NETWORK, NO_DROPPED_CAUSE, ...NOT_IN_HERMES];

const EXPO_FETCH = {
  group: ['expo/fetch'],
  message: 'The app makes no network calls.',
};
const BARRELS = ['lucide-react-native', 'heroui-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part you need: the index adds megabytes to the bundle.',
}));
const DEVICE = {
  regex: '^(expo-(?!font|status-bar)|react-native-mmkv)',
  message: 'Only services/ touches a device API.',
};
const REACT = { regex: '^(react|zustand)', message: 'lib/ holds pure rules.' };
const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: BARRELS, patterns: [EXPO_FETCH, ...patterns] },
  ],
});

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', 'src/uniwind-types.d.ts'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
        },
      ],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { hermes: { rules: { 'no-iterator-helpers': noIteratorHelpers } } },
    rules: {
      'hermes/no-iterator-helpers': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.flatMap((layer, index) =>
            LAYERS.slice(0, index).map((above) => ({
              target: `src/${layer}`,
              from: `src/${above}`,
            })),
          ),
        },
      ],
      'no-restricted-syntax': ['error', ...NEVER, ...NO_LOCAL_TIME],
      ...restrictImports(DEVICE),
    },
  },
  { files: ['src/services/**'], ignores: TESTS, rules: restrictImports() },
  { files: ['src/lib/**'], ignores: TESTS, rules: restrictImports(DEVICE, REACT) },
  {
    files: ['src/lib/time/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...NEVER] },
  },
  {
    files: ['*.js', '**/*.cjs', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
