const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform, testPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    displayName: platform,
    preset: 'jest-expo',
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    testMatch: [`<rootDir>/${testPattern}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    // Metro implements `import()` itself; Jest needs it compiled to `require`.
    transform: {
      [SOURCE_PATTERN]: [
        'babel-jest',
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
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
  };
}

// Files named *.test.ts need no React Native and run in vitest. The whole app is tested on both platforms.
module.exports = {
  projects: [createProject('ios', '**/*.test.tsx'), createProject('android', 'app/*.test.tsx')],
  testTimeout: 60_000,
};
