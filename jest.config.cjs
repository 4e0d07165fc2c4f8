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
  setupFiles: [
    '<rootDir>/test/support/seedProperties.ts',
    '<rootDir>/test/support/sideProcesses.ts',
  ],
};

const withServer = {
  globalSetup: '<rootDir>/test/support/jestSetup.js',
  globalTeardown: '<rootDir>/test/support/jestTeardown.js',
};

module.exports = {
  testTimeout: 60_000,
  // Some tests start servers of their own, and PostgreSQL admits 100 connections by default.
  maxWorkers: 3,
  projects: [
    { ...onNode, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
    {
      ...onNode,
      ...withServer,
      displayName: 'api',
      roots: ['<rootDir>/test/api', '<rootDir>/test/features'],
    },
    {
      // React Native's preset needs CommonJS, so `npm run test:screens` runs this one apart.
      ...withServer,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/screens'],
      transform: {
        '\\.(m?js|tsx?)$': [
          'babel-jest',
          { plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
      },
      transformIgnorePatterns: [
        'node_modules/(?![^/]*react-native|@react-navigation|nativewind|standard-navigation|uuid|canonicalize|@noble|d3-|internmap)',
        'test/support/jest(Setup|Teardown)',
      ],
      // It exports nothing for require().
      moduleNameMapper: {
        '^canonicalize$':
          '<rootDir>/node_modules/canonicalize/lib/canonicalize.js',
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.ts'],
    },
  ],
};
