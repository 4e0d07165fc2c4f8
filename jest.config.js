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

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'unit', roots: ['<rootDir>/test/unit'] },
  ],
};
