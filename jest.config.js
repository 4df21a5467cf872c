// These packages ship ES modules or JSX only, so Jest must transform them.
const transformedPackages = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  '@shopify/flash-list',
  '@solar-icons',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'exifreader',
  'expo',
  'htmlparser2',
  'image-dimensions',
  'immer',
  'lottie-react-native',
  'p-timeout',
  'react-native',
  'react-redux',
  'standard-navigation',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${transformedPackages.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const getTransformer = (platform) =>
  require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];

/** Time passes only when a test advances it. The excluded functions do not depend on time. */
const fakeTimers = {
  enableGlobally: true,
  now: Date.parse('2027-03-10T15:00:00Z'),
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
};

const commonSetupFiles = [
  '<rootDir>/test/fail-on-output.ts',
  '<rootDir>/test/setup-determinism.ts',
];

/** Suites named *.test.tsx need React Native, and run once for each platform. */
const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
  fakeTimers,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: [...commonSetupFiles, '<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': getTransformer(platform) },
  transformIgnorePatterns,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Solar ships .mjs files under the "import" export condition only.
    '^@solar-icons/react-native/(.+/.+)$':
      '<rootDir>/node_modules/@solar-icons/react-native/dist/icons/$1.mjs',
  },
});

/** Suites named *.test.ts cover code that imports no React Native module. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  fakeTimers,
  setupFilesAfterEnv: commonSetupFiles,
  transform: { '\\.m?[jt]sx?$': getTransformer('ios') },
  transformIgnorePatterns,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  // The first render transforms lazily required modules when the cache is cold.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  // On a busy machine, a worker needs more than the default 500 ms to free its heap and exit.
  workerGracefulExitTimeout: 20_000,
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
