// Packages that ship only ES modules or uncompiled React Native source.
const TO_COMPILE = [
  '@expo',
  '@noble',
  '@react-native',
  '@scure',
  '@sentry/react-native',
  '@shopify',
  'expo',
  'gifted-charts-core',
  'ky',
  'lottie-react-native',
  'react-native',
  'standard-navigation',
  'stemmer',
];

/** Every screen test runs on both phones' renderers. */
function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile/test', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [`/node_modules/(?!${TO_COMPILE.join('|')})`],
    testEnvironment: '<rootDir>/test/support/app/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/app/set-up.ts'],
  };
}

export default {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/app/start-server.mjs',
  globalTeardown: '<rootDir>/test/support/app/stop-server.mjs',
  // The first test of a run compiles React Native.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
};
