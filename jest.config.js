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
  // The entries that Metro uses.
  moduleNameMapper: {
    // In the CommonJS build, each worklet captures the whole react-native module.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // Gesture Handler imports from `src`, so the `main` entry would load a second copy.
    '^react-native-reanimated$': 'react-native-reanimated/src',
  },
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/setup/ColdCacheSequencer.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/configureLibraries.ts',
    '<rootDir>/test/setup/failOnConsoleOutput.ts',
  ],
  // A lookup of a global in Jest's sandbox is far slower than that of a module's parameter.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // With an empty cache, the first render of a file also transpiles React Native's lazy imports.
  testTimeout: 60_000,
};
