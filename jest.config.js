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
      // Plain logic is the same on both tablets, so Android runs only the app and the adapters.
      testMatch: platform === 'ios' ? ['**/*.test.ts?(x)'] : ['**/*.test.tsx', '**/platform/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/testing/jest.setup.js'],
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...rest],
    };
  }),
  maxWorkers: '100%',
  testTimeout: 120000,
};
