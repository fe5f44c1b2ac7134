const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, which local alerts do not need. Plugins change a
// file in the reverse of their order in app.json, so this one is listed before it.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
