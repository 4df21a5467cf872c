const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory may import only the directories in its own row or a later one. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['workflows'],
  ['services', 'database', 'modules', 'widgets'],
  ['question'],
  ['extraction'],
  ['domain', 'constants'],
];
const PURE_DIRECTORIES = ['workflows', 'database', 'question', 'extraction', 'domain'];

function createLayerConfig(directory, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(0, layerIndex).flat(), 'dev', 'test', 'scripts'];
  const patterns = [
    { regex: `^@/(${forbiddenDirectories.join('|')})/`, message: 'Imports run down the layers.' },
    { regex: '^\\.\\./', message: 'Use the @/ alias.' },
  ];
  if (directory !== 'services') {
    patterns.push({
      regex: '^@/services/',
      allowTypeImports: true,
      message: 'The entry point injects services. Import only their types.',
    });
  }
  if (PURE_DIRECTORIES.includes(directory)) {
    patterns.push({ regex: '^@?(react|expo)', message: `${directory}/ must run in plain Node.` });
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', '**/.expo', 'dev/public', '**/*.generated.*'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-globals': ['error', { name: 'Temporal', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'Segmenter',
          'DisplayNames',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
      ],
    },
  },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => createLayerConfig(directory, layerIndex)),
  ),
]);
