const ES_MODULE_PACKAGES =
  'uuid|reanimated-color-picker|@exodus/bytes|jsonc-parser|d3-geo|d3-array|internmap';

module.exports = {
  projects: ['ios', 'android'].map((platform) => {
    const [packages, ...rest] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
    return {
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/src', '<rootDir>/components', '<rootDir>/testing'],
      testMatch: ['**/*.test.ts?(x)'],
      setupFilesAfterEnv: ['<rootDir>/testing/jest.setup.js'],
      transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...rest],
    };
  }),
  testTimeout: 120000,
};
