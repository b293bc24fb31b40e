const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = expoPreset.transform[SOURCE_PATTERN];

module.exports = {
  preset: 'jest-expo',
  // Files named *.test.ts need no React Native and run in vitest.
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  // Metro implements `import()` itself; Jest needs it compiled to `require`.
  transform: {
    [SOURCE_PATTERN]: [
      'babel-jest',
      { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [
    ...expoPreset.transformIgnorePatterns,
    // Large files that are already CommonJS.
    '/node_modules/(react-native/Libraries/Renderer/implementations|react-native-css-interop/dist/css-to-rn|expo/virtual/streams)',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^uuid$': require.resolve('uuid'),
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
    '^@react-native-community/netinfo$': '@react-native-community/netinfo/jest/netinfo-mock',
  },
  testTimeout: 60_000,
};
