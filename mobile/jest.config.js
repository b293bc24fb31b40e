module.exports = {
  preset: 'jest-expo',
  // Files named *.test.ts need no React Native and run in vitest.
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
    '^@react-native-community/netinfo$': '@react-native-community/netinfo/jest/netinfo-mock',
  },
  testTimeout: 60_000,
};
