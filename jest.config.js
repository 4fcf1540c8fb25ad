const swc = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', decorators: true },
      transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
    },
  },
];

const nodeProject = (name, options) => ({
  displayName: name,
  rootDir: name,
  testMatch: ['<rootDir>/{src,test}/**/*.spec.ts'],
  transform: { '\\.ts$': swc },
  moduleNameMapper: { '^@cantera/domain/(.*)$': '<rootDir>/../domain/src/$1' },
  ...options,
});

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
  projects: [nodeProject('domain'), nodeProject('backend'), ...require('./mobile/jest.projects')],
};
