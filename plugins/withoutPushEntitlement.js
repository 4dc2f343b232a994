const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always adds aps-environment, which local notifications do not need.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
