const jsc = require('./test/support/swc-options');

module.exports = {
  displayName: 'backend',
  testMatch: ['<rootDir>/src/**/*.spec.ts', '<rootDir>/test/**/*.e2e-spec.ts'],
  testPathIgnorePatterns: ['two-servers'],
  transform: { '\\.ts$': ['@swc/jest', { jsc }] },
  moduleNameMapper: {
    '^(\\..*\\.dialect)\\.js$': '$1',
    '^@trip-planner/rules$': '<rootDir>/../rules/src',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  globals: { TEST_DATABASE: 'sqlite' },
};
