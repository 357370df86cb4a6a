const common = {
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    '^~/(.*)$': '<rootDir>/src/$1',
    // Metro follows this entry's `react-native` field. Jest would take a build without worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/dev/dist'],
  // These packages ship ES modules or JSX.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@formatjs|@dr.pogodin|toggle-switch-react-native|d3-random|fast-png|iobuffer|three/src))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests of code that differs between the platforms, or that drive the whole app. */
const bothPlatformPatterns = [
  '**/src/acceptance/**/*.test.tsx',
  '**/src/services/device/**/*.test.ts',
  '**/modules/depth-scanner/src/createArScene.test.ts',
];

function createPlatformProject(platform, testMatch) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  };
}

module.exports = {
  // Whole-app tests load and render every screen, which takes minutes while Babel's cache is cold.
  testTimeout: 600_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      // Global lookups are slow in Jest's sandbox, and the numerics call Math in inner loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['**/*.test.ts', ...bothPlatformPatterns.map((pattern) => `!${pattern}`)],
    },
    createPlatformProject('ios', ['**/*.test.tsx', ...bothPlatformPatterns]),
    createPlatformProject('android', bothPlatformPatterns),
  ],
};
