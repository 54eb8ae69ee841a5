// The tests under test/ again, on a throw-away PostgreSQL.
module.exports = {
  ...require('./jest.config'),
  displayName: 'backend-postgres',
  testMatch: ['<rootDir>/test/**/*.e2e-spec.ts'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/test/support/start-postgres.ts',
  globalTeardown: '<rootDir>/test/support/stop-postgres.ts',
  globals: { TEST_DATABASE: 'postgres' },
};
