const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Cached modules hold absolute paths, so two checkouts must not share them.
const config = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  // The browser's size, so that a class measures the same everywhere.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
