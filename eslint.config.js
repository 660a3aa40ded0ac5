import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**'];

/** Forbids the given imports in the given source files. */
const forbid = (files, message, group, more = []) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {patterns: [{group, message}, ...more]},
    ],
  },
});

const BACKEND = [
  '@gma/analysis',
  '@gma/server',
  '@gma/sample-matches',
  'dotaconstants',
];

export default typescript.config(
  {
    ignores: [
      '**/dist',
      '**/coverage',
      '**/.expo',
      '.gma',
      'apps/mobile/{android,ios}',
    ],
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [
      reactNative.map(
        ({
          plugins: {'@typescript-eslint': _shared, ...plugins} = {},
          ...config
        }) => ({...config, plugins}),
      ),
    ],
  },
  ...typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-void': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['apps/mobile/*.js', ...TESTS],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, '**/shared/components/Overlay.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...[
          {name: 'react-native', importNames: ['Modal']},
          {name: 'react-native-modal'},
        ].map(path => ({
          ...path,
          message: 'Use Sheet or ConfirmDialog, which cannot be nested.',
        })),
      ],
    },
  },
  forbid(['packages/contract/src/**'], 'The contract depends on zod alone.', [
    '@gma/*',
    'node:*',
  ]),
  forbid(
    ['packages/analysis/src/**'],
    'Analysis is pure: no I/O, no clock, no database.',
    ['@gma/*', '!@gma/contract', 'node:*'],
    [
      {
        group: ['@gma/contract'],
        allowTypeImports: true,
        message: 'Analysis takes only types from the contract.',
      },
    ],
  ),
  forbid(['apps/server/src/core/**'], 'Core never imports a feature.', [
    '**/features/**',
  ]),
  forbid(
    ['apps/mobile/src/**'],
    'The app shares only @gma/contract with the backend.',
    BACKEND,
  ),
  forbid(
    ['apps/mobile/src/shared/**'],
    'Shared parts never import a feature.',
    [...BACKEND, '@features/*', '**/features/**', '@navigation/*'],
  ),
  forbid(
    ['apps/mobile/src/core/**'],
    'Core has no UI and never imports a feature.',
    [
      ...BACKEND,
      '@features/*',
      '**/features/**',
      '@navigation/*',
      '@shared/components',
      '@shared/components/*',
    ],
  ),
);
