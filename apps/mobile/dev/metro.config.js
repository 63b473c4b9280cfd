const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Serves the browser's barcode decoder as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
