const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

/** Each directory of the app, with the directories above it, which it must not import. */
const UI_LAYERS = ['pages', 'navigation', 'components'];
const FORBIDDEN_APP_IMPORTS = {
  components: ['pages'],
  hooks: UI_LAYERS,
  recording: [...UI_LAYERS, 'hooks'],
  store: [...UI_LAYERS, 'hooks'],
  api: [...UI_LAYERS, 'hooks', 'store', 'recording'],
  helper: [...UI_LAYERS, 'hooks', 'store', 'recording', 'api'],
  services: [...UI_LAYERS, 'hooks', 'store', 'recording', 'api'],
};

const IMPORT_ZONES = [
  { target: 'domain', from: ['mobile', 'server', 'dev', 'e2e'] },
  { target: 'mobile', from: ['server', 'dev', 'e2e', 'domain/test', 'mobile/test'] },
  { target: 'server', from: ['mobile', 'dev', 'e2e', 'domain/test', 'server/test'] },
  ...Object.entries(FORBIDDEN_APP_IMPORTS).map(([target, layers]) => ({
    target: `mobile/${target}`,
    from: layers.map((layer) => `mobile/${layer}`),
  })),
  {
    target: [...UI_LAYERS, 'hooks', 'store', 'recording', 'api'].map((layer) => `mobile/${layer}`),
    from: 'mobile/services/device',
    message: 'Only the production entry imports device services. Use useServices.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this, and tests run on engines that have it.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', 'e2e/test-results/']),
  expoConfig,
  {
    languageOptions: { globals: { __dirname: 'readonly' } },
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@exerta/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'server/drizzle.config.ts'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{domain,mobile,dev/app}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        { name: '@date-fns/tz', message: 'Only the server converts time zones.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
]);
