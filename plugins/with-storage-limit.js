const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's database cap on Android. The default of 6 MB holds about 860 jobs. */
module.exports = function withStorageLimit(config, { sizeMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return modConfig;
  });
};
