module.exports = {
  projects: ['<rootDir>/{rules,backend,mobile}/jest*.config.js'],
  testTimeout: 30_000,
  maxWorkers: 2,
};
