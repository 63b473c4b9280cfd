const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

// expo-notifications and expo-widgets always add it, but all of the app's notifications are local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

// expo-widgets always declares them.
function withoutLiveActivities(config) {
  return withInfoPlist(config, mod => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
}

module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutLiveActivities]);
};
