const jsc = {
  target: 'es2022',
  parser: { syntax: 'typescript', decorators: true },
  transform: { legacyDecorator: true, decoratorMetadata: true },
};

module.exports = {
  displayName: 'backend',
  testMatch: ['<rootDir>/src/**/*.spec.ts', '<rootDir>/test/**/*.e2e-spec.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc }] },
  moduleNameMapper: {
    '^(\\..*\\.dialect)\\.js$': '$1',
    '^@trip-planner/rules$': '<rootDir>/../rules/src',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  globals: { TEST_DATABASE: 'sqlite' },
};
