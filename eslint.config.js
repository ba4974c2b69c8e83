import js from '@eslint/js';
import query from '@tanstack/eslint-plugin-query';
import importPlugin from 'eslint-plugin-import';
import jsdoc from 'eslint-plugin-jsdoc';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** The directories of `src/` that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  themes: [],
  i18n: ['domain'],
  models: ['domain'],
  api: ['domain'],
  services: ['domain', 'models'],
  platform: ['domain'],
  hooks: ['domain', 'services', 'i18n', 'themes'],
  components: ['domain', 'hooks', 'i18n', 'themes', 'assets'],
  screens: ['domain', 'hooks', 'i18n', 'themes', 'assets', 'components'],
  navigation: ['domain', 'hooks', 'i18n', 'themes', 'components', 'screens'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  {
    target: ['./src', './App.js'],
    from: ['./dev', './test', './bench', './catalog', './server', './scripts'],
  },
  { target: ['./index.js', './catalog', './server'], from: ['./dev', './test', './bench'] },
  { target: ['./App.js', './dev'], from: './src/platform' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'crypto', 'structuredClone', 'Iterator'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|toArray|take|drop)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

const REACT_NATIVE_GLOBALS = [
  'AbortController',
  'TextEncoder',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

const APP_FILES = ['src/**', 'App.js', 'index.js'];

export default [
  { ignores: ['build', 'android', 'ios', 'coverage'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  ...query.configs['flat/recommended'],
  {
    plugins: { import: importPlugin, jsdoc },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      // Query functions close over database handles, which are constant and not serializable.
      '@tanstack/query/exhaustive-deps': 'off',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': ['error', { groups: ['builtin', 'external', ['parent', 'sibling']] }],
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-jsdoc': [
        'error',
        {
          publicOnly: true,
          enableFixer: false,
          require: { ArrowFunctionExpression: true, ClassDeclaration: true },
        },
      ],
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['dev/**', 'bench/**', 'scripts/**', 'test/browser/**', 'test/support/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: APP_FILES,
    languageOptions: {
      globals: Object.fromEntries(REACT_NATIVE_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        ...['lodash-es', 'lucide-react-native'].map((name) => ({
          name,
          message: 'Metro does not tree-shake: import the single module.',
        })),
      ],
    },
  },
];
