const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-',
  'internmap',
  'mingo',
  'p-limit',
  'yocto-queue',
  '@exodus/bytes',
  'fflate',
];

// Reading a global in Jest's sandbox is slow. These are passed to each module as arguments instead.
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
  'WeakMap',
];

const sharedOptions = {
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  roots: ['src', 'server', 'dev', 'plugins', 'scripts', 'test'].map((name) => `<rootDir>/${name}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      '^lucide-react-native/icons/': '<rootDir>/test/setup/IconStub.tsx',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setupNative.tsx'],
  };
}

// A *.test.ts file runs once, on Node. A *.test.tsx file runs under both native presets.
module.exports = {
  testTimeout: 60_000,
  // A screen test waits for timers a fifth of the time, which the extra worker uses.
  maxWorkers: availableParallelism() + 1,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setup/setupNode.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
