const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^@test/|(^|/)(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const HERMES_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by path.' },
  { name: 'date-fns', message: 'Import each function by path.' },
  {
    name: 'd3-array',
    importNames: ['median', 'quantile'],
    message: 'Returns undefined on Hermes; use quantileSorted.',
  },
];
const REACT_IMPORTS = { regex: '^(react|expo|@react-|@expo)', message: 'This layer has no UI.' };
const RXDB_IMPORTS = { regex: '^rxdb', message: 'Only src/database/ imports RxDB.' };

/** Restricts `files` to the `allowedLayers` of src/, and bans `extraPatterns`. */
function restrictImports(files, allowedLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^@/(?!(${allowedLayers.join('|')})(/|$))`,
    message: `This layer may import only: ${allowedLayers.join(', ')}.`,
  };
  const parentImports = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ path.' };
  const patterns = [DEVELOPMENT_IMPORTS, layerImports, parentImports, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: HERMES_IMPORTS, patterns }],
    },
  };
}

const SCREEN_LAYERS = ['domain', 'database', 'ai', 'services', 'ui', 'components'];
const OTHER_FEATURE_IMPORTS = {
  regex: '^\\.\\./',
  message: 'Features reach each other only through navigation.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'screenshots', 'test-results', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // The type checker covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.ts', '{src,server,dev,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', '__DEV__', 'window', 'document', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'RegExp', property: 'escape' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'Segmenter' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
        { selector: 'Literal[value="web"]', message: 'Browser branches belong in dev/.' },
      ],
    },
  },
  restrictImports(['src/domain/**'], ['domain'], [REACT_IMPORTS, RXDB_IMPORTS]),
  restrictImports(['src/database/**'], ['domain', 'database', 'services/types'], [REACT_IMPORTS]),
  restrictImports(['src/ai/**'], ['domain', 'ai'], [REACT_IMPORTS, RXDB_IMPORTS]),
  restrictImports(['src/services/**'], ['domain', 'ai', 'services'], [RXDB_IMPORTS]),
  restrictImports(['src/platform/**'], ['domain', 'ai', 'services', 'platform'], [RXDB_IMPORTS]),
  restrictImports(['src/ui/**'], ['ui'], [RXDB_IMPORTS]),
  restrictImports(['src/components/**'], [...SCREEN_LAYERS, 'navigation/routes'], [RXDB_IMPORTS]),
  restrictImports(
    ['src/features/**'],
    [...SCREEN_LAYERS, 'navigation/routes'],
    [RXDB_IMPORTS, OTHER_FEATURE_IMPORTS],
  ),
  restrictImports(
    ['src/navigation/**', 'src/*.tsx'],
    [...SCREEN_LAYERS, 'features', 'navigation'],
    [RXDB_IMPORTS],
  ),
  restrictImports(['server/**'], ['domain', 'ai']),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
