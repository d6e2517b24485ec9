const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testMatch,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.ts?(x)']),
    // Only adapters and screens depend on the platform.
    createProject('android', ['<rootDir>/test/{device,screens}/**/*.test.ts?(x)']),
  ],
};
