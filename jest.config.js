const shippedUntranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@invertase',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'standard-navigation',
  'kdbush',
  'point-in-polygon-hao',
  'robust-predicates',
];

const BABEL = '<rootDir>/scripts/jestBabel.js';

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src'],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '^.+\\.(js|ts|tsx)$': BABEL, '\\.mjs$': BABEL },
  transformIgnorePatterns: [`node_modules/(?!${shippedUntranspiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/utils/testing/nativeModules/setup.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Test files spend much of their time waiting for their server.
  maxWorkers: '100%',
  globalSetup: '<rootDir>/scripts/jestSetUp.js',
  // The first test of a file also pays for transpiling React Native.
  testTimeout: 60_000,
};
