const { projects } = require('../../jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

module.exports = {
  ...nodeProject,
  displayName: 'e2e',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  globalSetup: '<rootDir>/test/e2e/global-setup.ts',
  globalTeardown: '<rootDir>/test/e2e/global-teardown.ts',
  testTimeout: 300_000,
};
