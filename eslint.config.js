const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE = ['index.tsx', 'app/**', 'src/**', 'contract/**'];

/** Each layer may import only those that come after it. */
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/ui', 'src/api'],
  ['src/native'],
  ['src/theme', 'src/lib', 'src/config'],
  ['contract'],
];

const BOUNDARIES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: 'src/ui', from: 'src/api' },
  { target: 'src/api', from: 'src/ui' },
  { target: ['index.tsx', 'app', 'src', 'contract'], from: ['server', 'dev', 'test', 'bench'] },
  { target: 'server', from: ['app', 'src', 'dev', 'test', 'bench'] },
];

const MISSING_IN_HERMES = ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Neither of these has types to import.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['nativewind/preset', '\\.geojson$'] },
      ],
    },
  },
  {
    // The peer's packages are installed only when the benchmark runs.
    files: ['bench/peer/*.js'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: BOUNDARIES }] },
  },
  {
    files: PHONE,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/features/*/*', '../*/*', '!../../*'],
              message: 'Import a feature through its index.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > * > :function',
          message: 'NativeWind drops a style that is a function.',
        },
      ],
    },
  },
]);
