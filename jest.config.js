const [allowlist, ...ignoredPatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;

module.exports = {
  // The first screen test of a run compiles the whole app.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [allowlist.replace('(?!(', '(?!(toastify-react-native|'), ...ignoredPatterns],
  })),
};
