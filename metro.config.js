const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// File extensions of the two pose models.
config.resolver.assetExts.push('tflite', 'data');

module.exports = config;
