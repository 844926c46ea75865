const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Takes back what the libraries add for push and background fetch. Mods run in reverse, so list this first. */
module.exports = function withLocalAlertsOnly(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
