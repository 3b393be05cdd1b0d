const { projects, testTimeout } = require('../../jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

module.exports = {
  ...nodeProject,
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  globalSetup: '<rootDir>/test/native/generate-native-projects.ts',
  globalTeardown: '<rootDir>/test/native/remove-native-projects.ts',
  testTimeout,
};
