const { projects, testTimeout } = require('../../jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

module.exports = {
  ...nodeProject,
  displayName: 'contract',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/contract/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout,
};
