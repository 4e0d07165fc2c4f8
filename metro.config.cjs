const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  // The browser's size, so that a class measures the same everywhere.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
