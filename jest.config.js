const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@reduxjs',
  '@sentry/react-native',
  '@shopify/flash-list',
  'd3-',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
    },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core free, which halves the speed on a two-core machine.
  maxWorkers: '100%',
  // The first test of a file also transforms the app when Jest's cache is cold.
  testTimeout: 240_000,
};
