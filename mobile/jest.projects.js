const [untransformed, ...others] = require('jest-expo/jest-preset').transformIgnorePatterns;

module.exports = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.spec.{ts,tsx}'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  // These two ship as ES modules only.
  transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(supercluster|kdbush|'), ...others],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
}));
