const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the keys with which expo-dev-client discovers development servers.
 * List this plugin before expo-dev-client, because mods run in reverse order of registration.
 */
module.exports = function withLocalNetworkKeysRemoved(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSAppTransportSecurity?.NSAllowsLocalNetworking;
    return modConfig;
  });
};
