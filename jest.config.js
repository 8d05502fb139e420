// Differs from every zone that the tests give the fake clock, so a use of the process zone fails.
process.env.TZ = 'Pacific/Chatham';

const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@bam.tech',
  '@exodus',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro's entry. In the CommonJS build, each worklet captures the whole react-native module.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/configureLibraries.ts',
    '<rootDir>/test/setup/failOnConsoleOutput.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // With an empty cache, the first render of a file also transpiles React Native's lazy imports.
  testTimeout: 60_000,
};
