const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-redux',
  'react-error-boundary',
  '@reduxjs',
  'immer',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/tests/{unit,screens}/*.test.js'],
  // The benchmark keeps a copy of an older release there.
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: { '\\.(js|jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  // The first test of a file pays for compiling React Native.
  testTimeout: 120000,
};
