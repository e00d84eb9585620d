const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds: reminders are local notifications.
 * List this plugin before expo-notifications, because mods run in reverse order of registration.
 */
module.exports = function withPushEntitlementRemoved(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
