const appConfig = require('../app.config');
const { listPlugins } = require('../config/plugins');

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  plugins: listPlugins(__dirname),
};
