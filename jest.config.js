/** Packages that ship source which Node cannot run as it is. */
const NEED_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

// In UTC, a date that is wrongly converted to UTC would still look right.
process.env.TZ = 'Europe/Dublin';

function projectFor(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)': '<rootDir>/src/$1', '^@test/(.*)': '<rootDir>/test/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setUpJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_BABEL.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
