const { ACCENT_COLOR } = require('../../config/assets');

module.exports = {
  type: 'watch',
  name: 'DwindleWatch',
  displayName: 'Dwindle',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: ACCENT_COLOR },
  frameworks: ['WatchConnectivity'],
};
