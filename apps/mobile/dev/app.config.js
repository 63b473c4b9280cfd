const appConfig = require('../app.config');
const { listPlugins } = require('../config/plugins');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { favicon: '../assets/logo.png' },
  plugins: listPlugins(__dirname),
};
