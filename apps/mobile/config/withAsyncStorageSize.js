const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A restore or migration holds two generations of records at once. Android's default is 6 MB.
const DATABASE_SIZE_MB = 64;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, mod => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return mod;
  });
};
