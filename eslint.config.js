const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'device', 'lib'];
const LIB_MAY_IMPORT = {
  export: ['formats', 'writing', 'drawing', 'wording', 'library', 'queries', 'trades', 'changes', 'model', 'io'],
  drawing: ['queries', 'model'],
  formats: ['p6', 'msproject', 'writing', 'model', 'io'],
  p6: ['model', 'io'],
  msproject: ['writing', 'model', 'io'],
  writing: ['model', 'io'],
  wording: ['library', 'queries', 'trades', 'changes', 'model', 'io'],
  picker: ['queries', 'trades', 'changes', 'model'],
  library: ['queries', 'trades', 'changes', 'model', 'io'],
  queries: ['trades', 'changes', 'model', 'io'],
  trades: ['changes', 'model'],
  changes: ['model', 'io'],
  model: ['io'],
  io: [],
};
const FORMATS = ['xer', 'pmxml', 'mspdi', 'mpx', 'mpp'];

const zone = (target, sources) => sources.map((from) => ({ target: `./${target}`, from: `./${from}` }));
const zones = [
  ...APP_LAYERS.flatMap((layer, i) => zone(layer, [...APP_LAYERS.slice(0, i), 'cli', 'scripts', 'tests'])),
  ...zone('lib', ['constants']),
  // The locales lend only their type, so that message keys are checked.
  { target: './lib', from: './data', except: ['./locales/index.ts', './trades'] },
  ...zone('constants', [...APP_LAYERS, 'data']),
  ...zone('data', [...APP_LAYERS, 'constants']),
  ...zone('cli', [...APP_LAYERS.slice(0, -1), 'scripts']),
  ...zone('scripts', APP_LAYERS.slice(0, -1)),
  ...Object.entries(LIB_MAY_IMPORT).flatMap(([part, allowed]) =>
    zone(
      `lib/${part}`,
      Object.keys(LIB_MAY_IMPORT)
        .filter((other) => other !== part && !allowed.includes(other))
        .map((other) => `lib/${other}`),
    ),
  ),
  ...FORMATS.flatMap((format) =>
    zone(
      `lib/formats/${format}`,
      FORMATS.filter((other) => other !== format).map((other) => `lib/formats/${other}`),
    ),
  ),
];

const OFFLINE = 'The app makes no network calls.';
const NOT_ON_HERMES = 'Hermes lacks this, though it type-checks.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const networkImports = [
  { name: 'expo/fetch', message: OFFLINE },
  { name: 'expo-sharing', importNames: ['useIncomingShare', 'getResolvedSharedPayloadsAsync'], message: OFFLINE },
  { name: '@dr.pogodin/react-native-fs', importNames: ['downloadFile', 'uploadFiles'], message: OFFLINE },
];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist/', 'android/', 'ios/', '.expo/'] },
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: [...APP_LAYERS, 'constants', 'data'].map((folder) => `${folder}/**`),
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
        ...['WebAssembly', 'Iterator', 'Buffer', 'TextDecoder'].map((name) => ({ name, message: NOT_ON_HERMES })),
      ],
      'no-restricted-imports': ['error', { paths: networkImports }],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map((property) => ({ property, message: OFFLINE })),
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property, message: NOT_ON_HERMES })),
        ...['PluralRules', 'RelativeTimeFormat', 'Locale', 'Segmenter', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_ON_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|toArray|take|drop)$/]' +
            '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            ':not([callee.object.callee.object.name="Object"])',
          message: `Iterator helpers: ${NOT_ON_HERMES}`,
        },
        {
          selector: 'CallExpression[callee.object.name=/\\dArray$/][callee.property.name="from"]',
          message: 'Hermes can make an empty typed array from an iterator. Construct it from a plain array.',
        },
      ],
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react|expo|@expo/|@react-|@dr\\.pogodin/)',
              message: 'lib/ is pure: it runs on the phone, in the browser and on Node.',
            },
          ],
        },
      ],
    },
  },
  { files: ['*.js', 'cli/**', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
