const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUNDLED_SETTINGS, loadSettings } = require('./scripts/native/buildSettings');

loadSettings();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a cached file is only good for the values it was built with.
  cacheVersion: JSON.stringify(BUNDLED_SETTINGS.map((name) => process.env[name])),
});
