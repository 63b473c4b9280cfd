const path = require('node:path');

const APP_ID = process.env.DWINDLE_APP_ID ?? 'com.example.dwindle';
const BACKDROP_COLORS = { light: '#FEE1CF', dark: '#1E130C' };

// Absolute, because the development entry reuses this configuration from another directory.
function getAssetPath(name) {
  return path.join(__dirname, 'assets', `${name}.png`);
}

module.exports = {
  name: 'Dwindle',
  slug: 'dwindle',
  scheme: 'dwindle',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon'),
      monochromeImage: getAssetPath('monochrome-icon'),
      backgroundColor: BACKDROP_COLORS.light,
    },
  },
};
