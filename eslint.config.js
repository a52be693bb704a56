const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const { listCyclicImports } = require('./scripts/listCyclicImports');

// A layer may import only the layers that follow it.
const LAYERS = ['bootstrap', 'app', 'components', 'hooks', 'store', 'services', 'utils'];
const LEAF_DIRECTORIES = ['theme', 'i18n'];
const PRODUCTION_DIRECTORIES = [...LAYERS, ...LEAF_DIRECTORIES, 'device'];
const PRODUCTION_FILES = ['index.js', `{${PRODUCTION_DIRECTORIES}}/**/*.js`];
const TEST_FILES = ['**/*.test.js', 'test/**/*.js'];

// `import/no-cycle` sees only cycles between modules, not those between feature directories.
const CYCLE_ZONES = ['components', 'services'].flatMap((layer) =>
  listCyclicImports(`${__dirname}/${layer}`).map(({ importer, imported, cycle }) => ({
    target: `${layer}/${importer}`,
    from: `${layer}/${imported}`,
    message: `Import cycle between directories: ${cycle.join(' → ')}.`,
  })),
);

const IMPORT_ZONES = [
  ...CYCLE_ZONES,
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: LEAF_DIRECTORIES, from: LAYERS },
  { target: ['services', 'utils'], from: 'i18n', message: 'Take `t` as a parameter.' },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: [...LAYERS, ...LEAF_DIRECTORIES], from: 'device', message: 'Use `useServices`.' },
  { target: [...PRODUCTION_DIRECTORIES, 'index.js'], from: ['dev', 'test', 'e2e', 'scripts'] },
];

const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not provide it.' }));

// react-hook-form mutates one form object, so React Compiler would keep their first values.
const MUTABLE_FORM_PROPERTIES = [
  { property: 'formState', message: 'Use `useFormState`.' },
  { property: 'watch', message: 'Use `useWatch`.' },
];

module.exports = defineConfig([
  { ignores: ['**/build', 'android', 'ios', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'window', 'fetch', 'XMLHttpRequest'],
      'no-restricted-properties': [
        'error',
        ...BUILT_INS_MISSING_FROM_HERMES,
        ...MUTABLE_FORM_PROPERTIES,
      ],
      // Syntax that React Compiler cannot compile leaves the whole component unmemoised.
      'react-hooks/todo': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['memo', 'useCallback', 'useMemo'],
          message: 'React Compiler memoises.',
        },
        ...['date-fns', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import by path; the barrel adds megabytes to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['{store,services,utils}/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns'],
          patterns: [
            { regex: '^@?(react|expo)\\b', message: 'These layers must run in plain Node.' },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '{e2e,plugins,scripts}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
]);
