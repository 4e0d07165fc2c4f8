// pdfkit, jose and canonicalize load only as ES modules.
const onNode = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['@babel/preset-typescript'] },
    ],
  },
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

const withServer = {
  globalSetup: '<rootDir>/test/support/jestSetup.js',
  globalTeardown: '<rootDir>/test/support/jestTeardown.js',
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
    {
      ...onNode,
      ...withServer,
      displayName: 'api',
      roots: ['<rootDir>/test/api', '<rootDir>/test/features'],
    },
  ],
};
