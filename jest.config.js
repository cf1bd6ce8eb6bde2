// Node code runs as native ES modules. The app has its own config, in frontend/.
const nodeProject = (displayName, roots) => ({
  displayName,
  roots,
  testMatch: ['**/*.test.js'],
  testEnvironment: 'node',
  transform: {},
});

export default {
  testTimeout: 120_000,
  projects: [
    nodeProject('unit', ['<rootDir>/core', '<rootDir>/backend/src', '<rootDir>/dev']),
    { ...nodeProject('server', ['<rootDir>/test']), testPathIgnorePatterns: ['<rootDir>/test/release/'] },
    nodeProject('release', ['<rootDir>/test/release']),
  ],
};
