const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TOOLING_DIRECTORIES = ['dev', '__tests__', 'e2e', 'benchmarks', 'scripts'];
const TOOLING_FILES = TOOLING_DIRECTORIES.map((directory) => `${directory}/**`);
const TYPESCRIPT_FILES = ['**/*.ts', '**/*.tsx'];

// A layer may import only itself and the layers after it.
const LAYERS = [['app'], ['components', 'hooks', 'context'], ['store'], ['services', 'i18n'], ['domain', 'constants']];

const TOOLING_IMPORTS = {
  regex: `^(\\./|(\\.\\./)+)(${TOOLING_DIRECTORIES.join('|')})/`,
  message: 'Product code must not import development or test code.',
};
const DATE_FNS_ROOT_IMPORT = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns by subpath; Metro does not remove unused exports.',
};
// Under services/, an interface is a PascalCase file and an adapter's name says what it is built on.
const NATIVE_ADAPTER_IMPORTS = {
  regex: '/services/(.+/)?(create)?(native|expo|mmkv|unavailable)[^/]*$',
  allowTypeImports: true,
  message: 'Only the entries import native adapters. Use the interface in Services.',
};
const UI_LIBRARY_IMPORTS = {
  regex: '^(react|expo|@react-|@expo)',
  message: 'This directory is plain TypeScript: no React, React Native or Expo.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, DATE_FNS_ROOT_IMPORT, ...patterns] }] };
}

function createLayerConfigs(directories, layerIndex) {
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  return directories.map((directory) => {
    const patterns = [];
    if (upperDirectories.length > 0) {
      patterns.push({
        regex: `^(\\.\\./)+(${upperDirectories.join('|')})/`,
        message: `${directory}/ must not import from ${upperDirectories.join('/, ')}/.`,
      });
    }
    if (directory !== 'services') patterns.push(NATIVE_ADAPTER_IMPORTS);
    if (directory === 'domain' || directory === 'store') patterns.push(UI_LIBRARY_IMPORTS);
    return { files: [`${directory}/**`], rules: restrictImports(...patterns) };
  });
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPERS = 'map|filter|flatMap|take|drop|reduce|toArray|forEach|some|every|find';
const productRules = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: 'Hermes on iOS lacks formatToParts or returns wrong parts.' },
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
    ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'PluralRules'].map((property) => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-globals': [
    'error',
    { name: 'Iterator', message: HERMES_MESSAGE },
    { name: '__DEV__', message: 'Development behaviour belongs in the dev entry.' },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        `CallExpression[callee.property.name=/^(${ITERATOR_HELPERS})$/]` +
        '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        ':not([callee.object.callee.object.name="Object"])',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    { selector: 'CatchClause > BlockStatement[body.length=0]', message: 'Handle or rethrow the error.' },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', '__tests__/fixtures/', 'services/api/schema.d.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-empty': 'error',
      // tsc checks these, and each makes ESLint parse every imported module.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.js', 'dev/*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT_FILES,
    ignores: ['__tests__/**', 'e2e/flows/**', 'e2e/scenes/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TOOLING_FILES,
    plugins: { i18next },
    rules: {
      ...productRules,
      ...restrictImports(),
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(accessibility|aria-)?[lL]abel',
              '.+(Label|Hint)',
              'title',
              'subtitle',
              'message',
              'placeholder',
            ],
          },
          callees: { include: [/(^|\.)map$/] },
          'object-properties': { include: ['label', 'title', 'message'] },
          // Text without letters, camelCase identifiers and the app's name need no translation.
          words: { exclude: [/^\P{L}*$/u, /^[a-z]+([A-Z][a-z]+)+$/, 'Aviso'] },
        },
      ],
    },
  },
  ...LAYERS.flatMap(createLayerConfigs),
  // A test loads modules after it has configured their mocks.
  { files: ['__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
