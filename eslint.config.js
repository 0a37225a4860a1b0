const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Forbids the directory `layer` of src/ from importing any directory in `forbiddenLayers`. */
function restrictLayer(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const UI_LAYERS = ['components', 'contexts', 'hooks', 'navigation', 'screens', 'theme'];
const TEST_FILES = ['**/__tests__/**', 'tests/**'];

module.exports = defineConfig([
  globalIgnores([
    'android/',
    'build/',
    'dev/dist/',
    'functions/lib/',
    'ios/',
    'src/database/migrations/',
    'test-results/',
    '**/.expo/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/internal-regex': '^@(dev|tests)?/', 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
        { name: '@expo/vector-icons', message: 'Use the Icon component.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', 'window', 'document', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { property: 'groupBy', object: 'Object', message: 'Use groupByKey.' },
        { property: 'groupBy', object: 'Map', message: 'Use groupByKey.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './scripts', './tests'] },
            restrictLayer('domain', [...UI_LAYERS, 'database', 'services']),
            restrictLayer('database', [...UI_LAYERS, 'services']),
            restrictLayer('services', UI_LAYERS),
            restrictLayer('components', ['database', 'hooks', 'navigation', 'screens', 'services']),
            restrictLayer('screens', ['database', 'services']),
            restrictLayer('hooks', ['screens']),
          ],
        },
      ],
    },
  },
]);
