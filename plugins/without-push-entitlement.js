const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * expo-notifications adds the iOS push entitlement even when only local notifications are used.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment']
    return plistConfig
  })
