// The device's time zone in tests. Workers inherit it from this process.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
  'expo',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
