const TESTS = ['**/*.spec.*', '**/*.test.*', '**/*-spec.*', 'backend/test/**'];

/** Matches a relative import that passes through one of these folders. */
const folders = (...names) => names.map(name => `../**/${name}`);

const NO_BACKEND = {
  group: [...folders('backend'), '@trip-planner/backend', '@nestjs/*'],
  message: 'The app reaches the backend only over HTTP.',
};
const NO_MOBILE = {
  group: [...folders('mobile'), '@trip-planner/mobile', '/react*', '@react*/*'],
  message: 'Only the app may use React and the app’s code.',
};
const NO_MAP_ENGINE = {
  group: ['@maplibre/*', '/maplibre-gl', '/supercluster'],
  message: 'Only components/map talks to the map libraries.',
};
const NO_SCREENS = {
  group: [...folders('screens'), '../[A-Z]*/*'],
  caseSensitive: true,
  message: 'A screen never imports another screen. Move the shared part to components/.',
};
const NO_APP_STATE = {
  group: [...folders('api', 'context', 'navigation', 'editing', 'screens'), '@react-navigation/*'],
  allowTypeImports: true,
  message: 'Components take props and send events. Let the screen fetch and navigate.',
};
const NO_IO = {
  group: ['node:*', '@nestjs/*'],
  message: 'The rules are pure: no I/O and no framework.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  excludedFiles: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const MISSING_FROM_HERMES = [
  ...['toSorted', 'toSpliced'].map(property => ({ property })),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(entry => ({ ...entry, message: 'Hermes, the phone’s JavaScript engine, may lack this.' }));

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|(black|white)$)/i';

module.exports = {
  root: true,
  parser: '@typescript-eslint/parser',
  env: { es2022: true, node: true },
  extends: ['eslint:recommended', 'plugin:@typescript-eslint/recommended'],
  ignorePatterns: [
    'dist/',
    'coverage/',
    'playwright-report/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/bundled/',
  ],
  reportUnusedDisableDirectives: true,
  rules: {
    curly: ['error', 'all'],
    eqeqeq: ['error', 'smart'],
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    { files: ['*.js', '*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    // Playwright reads a fixture's needs from its destructured parameter, even an empty one.
    { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
    { files: ['jest.setup.js'], env: { jest: true } },
    {
      files: ['mobile/**/*.{ts,tsx}'],
      plugins: ['react', 'react-hooks', 'react-native'],
      settings: { react: { version: 'detect' } },
      rules: {
        'react/jsx-key': 'error',
        'react-hooks/rules-of-hooks': 'error',
        'react-hooks/exhaustive-deps': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['mobile/App.tsx', 'mobile/src/**'],
      excludedFiles: ['mobile/src/theme/**', ...TESTS],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: `Literal[value=${COLOUR}]`, message: 'Take colours from the theme.' },
        ],
      },
    },
    {
      files: ['mobile/App.tsx', 'mobile/src/**', 'rules/src/**'],
      excludedFiles: ['*.web.*', ...TESTS],
      rules: {
        'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
        'no-restricted-globals': [
          'error',
          ...[
            'window',
            'document',
            'navigator',
            'location',
            'localStorage',
            'sessionStorage',
            'crypto',
            'structuredClone',
            'TextDecoder',
            'Buffer',
          ].map(name => ({ name, message: 'Phones lack this. Keep it in a .web twin.' })),
        ],
      },
    },
    forbidImports(['rules/src/**'], NO_IO, NO_MOBILE, NO_BACKEND),
    forbidImports(['backend/**'], NO_MOBILE),
    forbidImports(['mobile/src/**'], NO_BACKEND, NO_MAP_ENGINE),
    forbidImports(['mobile/src/screens/**'], NO_BACKEND, NO_MAP_ENGINE, NO_SCREENS),
    forbidImports(['mobile/src/components/**'], NO_BACKEND, NO_MAP_ENGINE, NO_APP_STATE),
    forbidImports(['mobile/src/components/map/**'], NO_BACKEND, NO_APP_STATE),
  ],
};
