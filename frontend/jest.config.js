const CORE_TESTS = '**/__tests__/{domain,store,i18n,constants}/**/*.test.ts';
const ALL_TESTS = '**/__tests__/**/*.test.{ts,tsx}';
// Android repeats only the tests that reach platform code: acceptance checks, native adapters and the entries.
const PLATFORM_TESTS = '**/__tests__/{acceptance,services,entry}/**/*.test.{ts,tsx}';

// Prefixes of the packages that ship JSX, Flow or only ES modules.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'color',
];

function createPlatformProject(displayName, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch,
    moduleNameMapper: {
      // Metro takes this source too. The worklets plugin does not recognize the gesture callbacks of the CommonJS build.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/mockNativeLibraries.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first render of the whole app in a test file also transforms its lazily required modules.
  testTimeout: 180_000,
  // On two cores the default is one process, whose heap grows with every test file.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: [CORE_TESTS],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    createPlatformProject('ios', [ALL_TESTS, `!${CORE_TESTS}`]),
    createPlatformProject('android', [PLATFORM_TESTS]),
  ],
};
