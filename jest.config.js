const { availableParallelism } = require('node:os');

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  'ofetch|destr|ufo|p-limit|yocto-queue',
  'd3-.*|internmap|delaunator|robust-predicates',
  'htmlparser2|entities|domhandler|domutils|domelementtype|dom-serializer',
  'lucide-react-native',
].join('|');

const sharedOptions = {
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(e2e|contract|native)/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
};

/** Runs `*.test.ts` once, in Node. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test,scripts,dev,plugins}/**/*.test.ts'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
};

/** Runs `*.test.tsx` under the iOS and the Android preset. */
const screenProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  // With a fake Date, @date-fns/tz formats in UTC.
  // StatusBar later clears its immediate, and a fake handle passed to Node's clearImmediate stalls all immediates.
  fakeTimers: { doNotFake: ['Date', 'setImmediate', 'clearImmediate'] },
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  setupFilesAfterEnv: ['<rootDir>/test/support/set-up-screen-tests.ts'],
}));

module.exports = {
  projects: [nodeProject, ...screenProjects],
  // The timeout detects a deadlock. No test measures speed.
  testTimeout: 300_000,
  // These bound memory: a worker retains the modules of each file that it ran, and the full-scale city takes 4 GB.
  maxWorkers: Math.min(availableParallelism(), 3),
  workerIdleMemoryLimit: '1GB',
};
