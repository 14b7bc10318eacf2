const ES_MODULE_PACKAGES =
  'uuid|reanimated-color-picker|@exodus/bytes|jsonc-parser|d3-geo|d3-array|internmap';

module.exports = {
  projects: ['ios', 'android'].map((platform) => {
    const {
      transform,
      transformIgnorePatterns: [packages, ...rest],
    } = require(`jest-expo/${platform}/jest-preset`);
    return {
      preset: `jest-expo/${platform}`,
      displayName: platform,
      roots: ['<rootDir>/src', '<rootDir>/components', '<rootDir>/testing'],
      testMatch: ['**/*.test.ts?(x)'],
      setupFilesAfterEnv: ['<rootDir>/testing/jest.setup.js'],
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...rest],
    };
  }),
  testTimeout: 120000,
};
