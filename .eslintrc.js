// A layer may import its own directories and those of earlier layers.
const LAYERS = [
  ['src/types', 'src/i18n/locales'],
  ['src/config', 'src/utils', 'src/i18n/createTranslator.ts'],
  ['src/engine', 'src/storage', 'src/voice'],
  ['src/store'],
  ['src/hooks'],
  ['src/components'],
  ['App.tsx'],
  ['platform', 'index.js'],
  ['dev', 'test', 'scripts'],
];

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
  message: 'Imports run one way: see docs/architecture.md.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx', '.json']}},
  },
  rules: {
    curly: 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: layerZones}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'platform/**', 'App.tsx'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'document',
          'fetch',
          'Intl',
          'localStorage',
          'navigator',
          'window',
          'XMLHttpRequest',
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Math', property: 'random', message: 'Use a seeded Random.'},
          {property: 'toUpperCase', message: 'Greek capitals drop the accent.'},
        ],
      },
    },
    {
      files: ['src/{types,config,utils,engine,storage,voice,store}/**'],
      rules: {
        'no-restricted-imports': ['error', 'react', 'react-native'],
      },
    },
    {
      files: ['src/components/game/boards/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react-redux', '**/store/**', '**/hooks/useApp*']},
        ],
      },
    },
    {
      files: ['test/**'],
      env: {jest: true},
    },
  ],
};
