const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack-ui',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'd3-',
  'internmap',
];

// A zone behind UTC exposes code that confuses the phone's date with the UTC date.
process.env.TZ = 'America/New_York';

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // On two cores Jest would use one process, whose memory grows with every screen test.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Screens and device services can differ by platform; other code runs once.
    createProject('android', ['**/*.test.tsx', '**/services/device/**/*.test.ts']),
  ],
};
