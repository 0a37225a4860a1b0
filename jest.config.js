// A zone with daylight saving time and a negative offset exposes UTC day-boundary errors.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
    testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
  };
}

function createPhoneProject(platform, platformTestMatch = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/tests/acceptance/**/*.test.{ts,tsx}',
      '<rootDir>/src/**/*.phone.test.{ts,tsx}',
      ...platformTestMatch,
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro uses these packages' source, as their `react-native` field says. Jest ignores that
      // field, and worklets do not compile correctly from their CommonJS builds.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '$1/src',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhonePreset.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,scripts,dev}/**/__tests__/*.test.ts']),
    {
      ...createNodeProject('emulator', ['<rootDir>/tests/emulator/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/tests/emulator/support/requireEmulators.ts'],
    },
    createPhoneProject('ios', ['<rootDir>/src/**/__tests__/*.test.tsx']),
    createPhoneProject('android'),
  ],
};
