const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['/build/'],
};

/** Files named `*.test.tsx` need React Native, and run on both platforms' presets. */
function createNativeProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      // The prebuilt file lacks the worklet transform that Metro applies to the source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNative.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: 'node', testMatch: ['<rootDir>/{src,tests}/**/*.test.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
