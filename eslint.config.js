const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** The layers under `src/` that each layer may import, besides itself. */
const ALLOWED_LAYER_IMPORTS = {
  app: ['features'],
  features: ['components', 'hooks', 'use-cases', 'domain', 'services', 'ui'],
  components: ['hooks', 'use-cases', 'domain', 'services', 'ui'],
  hooks: ['use-cases', 'domain', 'services'],
  'use-cases': ['api', 'storage', 'domain', 'services'],
  services: ['api', 'storage', 'domain'],
  adapters: ['api', 'storage', 'domain', 'services', 'ui'],
  api: ['domain'],
  storage: ['domain'],
  domain: [],
  ui: [],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to src/components or src/hooks.',
}));

const DEVICE_LIBRARIES = {
  group: [
    '@op-engineering/*',
    '@maplibre/*',
    '@expo/ui',
    'expo-background-task',
    'expo-file-system',
    'expo-haptics',
    'expo-network',
    'expo-notifications',
    'expo-print',
    'expo-quick-actions',
    'expo-share-intent',
    'expo-sharing',
    'expo-task-manager',
    'expo-widgets',
    'react-native-android-widget',
    'react-native-view-shot',
  ],
  message: 'Import device libraries only in src/adapters, and pass them in through Services.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles every module of a barrel file.',
};
const NODE_MODULES = { group: ['node:*'], message: 'Node modules do not exist on the phone.' };
const REACT_LIBRARIES = {
  regex: '^(react|react-native.*|expo.*)$',
  message: 'This layer also runs in Node and in the background task, without React.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS, NODE_MODULES, ...patterns] }] };
}

const HERMES_MESSAGE = 'Hermes and React Native do not implement this API.';
const MISSING_HERMES_MEMBERS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatToParts' },
  // React Native's AbortSignal polyfill lacks both.
  { object: 'AbortSignal', property: 'abort' },
  { property: 'throwIfAborted' },
].map((member) => ({ ...member, message: HERMES_MESSAGE }));

const PUSH_TOKEN_MEMBERS = ['getExpoPushTokenAsync', 'getDevicePushTokenAsync'].map((property) => ({
  property,
  message: 'Notifications are local. A push token would identify the device.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/{support,acceptance,contract,e2e,native}/**'];

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', 'screenshots/', '**/.expo/', 'dev/*/dist/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // tsc checks these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_LIBRARIES),
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './src', from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      // A log line could hold an address or search text.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'WebAssembly', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: 'crypto', message: 'React Native has no Web Crypto API.' },
        ...['window', 'document', 'localStorage'].map((name) => ({ name, message: 'Browser-only API.' })),
      ],
      'no-restricted-properties': ['error', ...MISSING_HERMES_MEMBERS, ...PUSH_TOKEN_MEMBERS],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"][callee.property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'The app has no browser branch. The preview entry passes in stand-ins.',
        },
      ],
    },
  },
  { files: ['src/adapters/**'], ignores: TEST_FILES, rules: restrictImports() },
  {
    files: ['src/{use-cases,api,storage,domain}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVICE_LIBRARIES, REACT_LIBRARIES),
  },
]);
