const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Outermost first. A directory can import only from its own layer and the layers after it. */
const LAYERS = [
  ['dev', 'test', 'e2e', 'benchmarks', 'evaluation', 'scripts'],
  ['startup', 'app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['db', 'device'],
  ['domain', 'constants'],
];

const layerRules = LAYERS.slice(1).map((directories, index) => ({
  files: directories.map((directory) => `${directory}/**`),
  // The label's shape is the server's, so one domain module re-exports the generated types.
  ignores: ['domain/label.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `@/${name}`)),
            message: 'Imports run from outer layers to inner layers only.',
          },
          { group: ['../*'], message: 'Import from another directory through @/.' },
          ...(directories.includes('domain')
            ? [{ regex: '^(react|expo)', message: 'domain/ and constants/ have no React or I/O.' }]
            : []),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  {
    ignores: [
      'services/api/',
      'db/migrations/',
      'server/',
      '**/dist/',
      '**/.expo/',
      'ios/',
      'android/',
    ],
  },
  expoConfig,
  {
    rules: {
      'max-params': ['error', 3],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 110],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  ...layerRules,
  {
    files: ['test/**', 'e2e/**'],
    rules: { 'max-lines-per-function': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  // A Playwright fixture's `use` callback is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
