const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@lingui',
  '@messageformat',
  '@formatjs',
  'tinybase',
  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
  'memoize-one',
  '@zip.js',
  'htmlparser2',
  'entities',
  'dom',
];

const babelTransform = require('jest-expo/ios/jest-preset').transform['\\.[jt]sx?$'];

const sharedOptions = {
  roots: ['<rootDir>/test', '<rootDir>/src'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // zip.js exports these modules under the `import` condition only.
    '^@zip.js/zip.js/(lib/.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
  },
  transform: { '\\.mjs$': babelTransform, '\\.po$': '<rootDir>/test/poTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Domain, storage and importer tests (`*.test.ts`) run once, in plain Node. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/'],
  transform: { ...sharedOptions.transform, '\\.[jt]sx?$': babelTransform },
};

/** Screen tests (`*.test.tsx`) and adapter tests run on each platform's preset. */
function createPlatformProject(platform) {
  const [transformerPath, babelOptions] = babelTransform;
  // Screens are tested as React Compiler emits them, because that is the code that ships.
  const caller = { ...babelOptions.caller, platform, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    transform: { ...sharedOptions.transform, '\\.[jt]sx?$': [transformerPath, { ...babelOptions, caller }] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 180_000,
  passWithNoTests: false,
  // The default leaves one core idle, which doubles the duration on a 2-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  // A worker that has run screen tests needs longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 15_000,
  projects: [nodeProject, ...['ios', 'android'].map(createPlatformProject)],
};
