const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@react-native',
  '@react-navigation',
  '@openspacelabs',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
];

// These render nothing and reach native modules only through src/services.
const PLATFORM_INDEPENDENT_TESTS =
  '<rootDir>/src/(api|drafts|forms|queue|runtime|store|utils)/';

const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  // Fixtures have fixed dates, so fake timers start at a fixed one too.
  fakeTimers: {now: Date.parse('2027-01-08T20:00:00Z')},
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
  ],
});

// A zone behind UTC exposes code that parses a date-only string as an instant.
process.env.TZ = 'America/Vancouver';

module.exports = {
  projects: [
    createPlatformProject('ios'),
    {
      ...createPlatformProject('android'),
      testPathIgnorePatterns: [PLATFORM_INDEPENDENT_TESTS],
    },
  ],
  // The default is one worker on two cores.
  ...(process.env.CI && {maxWorkers: '100%'}),
  testTimeout: 60_000,
};
