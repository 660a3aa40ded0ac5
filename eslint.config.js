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

/** Text that opens like a sentence, ends like one, or has a small English word among its others. */
const PROSE = String.raw`/^[A-Z][a-z]+ [a-z]|[a-z] [a-z]+[.?!]$|(^| )(you|your|the|and|of|is|was|with) /`;

/** All that wording may take from the analysis, apart from types. */
const WORDING_IMPORTS = [
  // Name tables
  'habitByKind',
  'heroById',
  'heroName',
  'itemByKey',
  'itemName',
  'skillName',
  'spellNameOf',
  'talentName',
  // Number helpers
  'at',
  'averageAsShown',
  'averageDecimals',
  'CONVERSION_SEC',
  'isSupport',
  'maxBy',
  'roundTo',
  'sideOf',
  'sumBy',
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
  {
    files: ['packages/analysis/src/**/*.ts'],
    // The reader says why it refuses a file, and the table of abilities names an unknown one.
    ignores: [
      ...TESTS,
      '**/match/{payload,readMatch}.ts',
      '**/game/abilities.ts',
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(Literal[value=${PROSE}], TemplateElement[value.raw=${PROSE}]):not(ThrowStatement *)`,
          message: 'Analysis returns facts. Sentences belong in @gma/wording.',
        },
      ],
    },
  },
  forbid(['packages/wording/src/**'], 'Wording sees only facts.', [
    '@gma/*',
    '!@gma/analysis',
    '@gma/analysis/*',
    '!@gma/contract',
    'node:*',
    'dotaconstants',
  ]),
  {
    files: ['packages/wording/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `ImportDeclaration[source.value='@gma/analysis'][importKind='value'] > :matches(ImportNamespaceSpecifier, ImportSpecifier[importKind='value'][imported.name!=/^(${WORDING_IMPORTS.join('|')})$/])`,
          message:
            'Wording takes only types, name tables and number helpers from the analysis. Put anything else in the facts.',
        },
        {
          selector:
            'ImportSpecifier[imported.name=/^(Match|Timeline|MatchStudy|(Player|Replay|Team)View)$/]',
          message: 'Wording never sees a match or a study, only facts.',
        },
      ],
    },
  },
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
