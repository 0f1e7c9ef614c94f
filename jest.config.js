const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'quick-lru',
  'random',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

// No down-levelling: functions passed to page.evaluate must not need helpers.
const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/logic/**/*.test.ts'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transformIgnorePatterns,
    },
    {
      ...nodeProject,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/globalSetup.ts',
      globalTeardown: '<rootDir>/test/browser/globalTeardown.ts',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
  ],
};
