const ES_MODULES =
  'react-native|@react-native|expo|@expo|standard-navigation|d3-|internmap|uniwind|@shopify|@formatjs|@date-fns|@kingstinct';

// The same tests run on each phone's preset, which picks that platform's files.
module.exports = {
  testTimeout: 600_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      preset: `jest-expo/${platform}`,
      displayName: platform,
      testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/tests/native/support/nativeModules.ts'],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/tests/native/support/noStyles.ts',
        '^@/(.*)$': '<rootDir>/$1',
      },
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULES})`,
        ...preset.transformIgnorePatterns.slice(1),
      ],
    };
  }),
};
