const shipsUncompiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@notifee',
  'any-ascii',
  'double-metaphone',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/tests/support/nativeModules.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${shipsUncompiled.join('|')})`],
  })),
};
